import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { readOrigin } from '~/client/account/server-address';
import { Button } from '~/src/components/ui/Button';
import { LoadingScreen, MessageScreen } from '~/src/components/ui/States';
import { useApi } from '~/src/hooks/account/AccountProvider';
import { fixedServer } from '~/src/hooks/account/fixedServer';
import { useEventCalls } from '~/src/hooks/queries/events';
import { useAction } from '~/src/hooks/useAction';
import type { ScreenProps } from '~/src/types/navigation';

/** Where a join link lands: it takes a seat and goes on to the lobby. */
export function JoinScreen({ navigation, route }: ScreenProps<'Join'>): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { code, server } = route.params;
  const join = useAction(useEventCalls().join, ({ id }) =>
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Venue', params: { id } }] }),
  );
  const signOut = useAction(api.signOut);
  const linkServer = server && readOrigin(server);
  const elsewhere = !!linkServer && linkServer !== api.baseUrl;

  const tryJoin = useEffectEvent(join.run);
  useEffect(() => {
    if (!elsewhere) tryJoin(code);
  }, [code, elsewhere]);

  const home = <Button label={t('common.home')} onPress={() => navigation.popToTop()} />;
  if (elsewhere) {
    const text = t('join.elsewhereText', { theirs: linkServer, ours: api.baseUrl });
    return (
      <MessageScreen title={t('join.elsewhere')} text={text}>
        {!fixedServer && (
          <Button kind="main" label={t('join.switch')} busy={signOut.busy} onPress={signOut.run} />
        )}
        {home}
      </MessageScreen>
    );
  }
  if (!join.error) return <LoadingScreen />;
  return (
    <MessageScreen title={t('join.failed')} text={join.error}>
      <Button kind="main" label={t('common.retry')} onPress={() => join.run(code)} />
      {home}
    </MessageScreen>
  );
}
