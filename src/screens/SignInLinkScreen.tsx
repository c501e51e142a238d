import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mayPass } from '~/client/failure';
import { failureText } from '~/client/format/failure-text';
import type { SignInLink } from '~/protocol/sign-in-link';
import { Button } from '~/src/components/ui/Button';
import { ErrorNotice } from '~/src/components/ui/Notice';
import { LoadingScreen, MessageScreen } from '~/src/components/ui/States';
import { Text } from '~/src/components/ui/Text';
import { useAccount } from '~/src/hooks/account/AccountProvider';
import { useMeQuery } from '~/src/hooks/queries/me';
import { useAction } from '~/src/hooks/useAction';

interface Props {
  link: SignInLink;
  /** Goes on to the link's event, if it has one. */
  onDone: () => void;
  onCancel: () => void;
}

/** Says whose account a link opens, and waits for a tap, since mail scanners open links too. */
export function SignInLinkScreen({ link, onDone, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const { account, signedIn } = useAccount();
  const me = useMeQuery();
  const follow = useAction(() => account.signIn.followLink(link).then(onDone));
  const preview = useQuery({
    queryKey: ['signInLink', link.secret],
    queryFn: () => account.signIn.previewLink(link),
    gcTime: 0,
    // Signing in empties the cache, and the link is spent by then.
    enabled: !follow.busy,
  });

  if (preview.error) {
    const canRetry = mayPass(preview.error);
    return (
      <MessageScreen
        title={t(canRetry ? 'errors.loadTitle' : 'signIn.link.deadTitle')}
        text={failureText(preview.error)}
      >
        {canRetry && (
          <Button kind="main" label={t('common.retry')} onPress={() => void preview.refetch()} />
        )}
        <Button
          kind={canRetry ? 'secondary' : 'main'}
          label={t(signedIn ? 'common.home' : 'signIn.link.back')}
          onPress={signedIn ? onCancel : onDone}
        />
      </MessageScreen>
    );
  }
  if (!preview.data || me.isLoading) return <LoadingScreen />;

  const { email } = preview.data;
  const current = signedIn ? (me.data?.email ?? t('signIn.link.someoneElse')) : undefined;
  const situation = current === undefined ? 'signedOut' : current === email ? 'same' : 'other';
  return (
    <MessageScreen
      title={t(`signIn.link.${situation}.title`)}
      text={t(`signIn.link.${situation}.text`, { email, current })}
    >
      {link.joinCode && (
        <Text variant="caption" tone="quiet" center>
          {t('signIn.link.joins', { code: link.joinCode })}
        </Text>
      )}
      <ErrorNotice text={follow.error} />
      <Button
        kind="main"
        label={t(`signIn.link.${situation}.confirm`)}
        busy={follow.busy}
        onPress={situation === 'same' ? onDone : follow.run}
      />
      <Button kind="plain" label={t('common.cancel')} onPress={onCancel} />
    </MessageScreen>
  );
}
