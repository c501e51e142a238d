import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCode, mayPass } from '~/client/failure';
import { failureText } from '~/client/format/failure-text';
import { Button } from '~/src/components/ui/Button';
import { LoadingScreen, MessageScreen } from '~/src/components/ui/States';
import { useApi } from '~/src/hooks/account/AccountProvider';
import { useAction } from '~/src/hooks/useAction';

interface Props {
  query: UseQueryResult;
  /** Without a Home to go back to, the way out is to sign out. */
  onHome?: () => void;
}

/** Stands in for a screen whose data has not come, or cannot. */
export function PendingScreen({ query, onHome }: Props): ReactNode {
  const { t } = useTranslation();
  const signOut = useAction(useApi().signOut);
  if (!query.error) return <LoadingScreen />;
  const refused = ['not_found', 'forbidden', 'removed'].includes(failureCode(query.error));
  return (
    <MessageScreen
      title={t(refused ? 'errors.refusedTitle' : 'errors.loadTitle')}
      text={failureText(query.error)}
    >
      {mayPass(query.error) && (
        <Button
          kind="main"
          label={t('common.retry')}
          busy={query.isFetching}
          onPress={() => void query.refetch()}
        />
      )}
      {onHome ? (
        <Button label={t('common.home')} onPress={onHome} />
      ) : (
        <Button label={t('profile.signOut')} busy={signOut.busy} onPress={signOut.run} />
      )}
    </MessageScreen>
  );
}
