import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { readOrigin } from '~/client/account/server-address';
import { failureCode, mayPass } from '~/client/failure';
import { joinPath, joinRequestSchema } from '~/protocol/join-code';
import { Button } from '~/src/components/ui/Button';
import { LoadingScreen, MessageScreen } from '~/src/components/ui/States';
import { useApi } from '~/src/hooks/account/AccountProvider';
import { fixedServer } from '~/src/hooks/account/fixedServer';
import { useEventCalls } from '~/src/hooks/queries/events';
import { useAction } from '~/src/hooks/useAction';
import type { ScreenProps } from '~/src/types/navigation';

/** A seat can come free, and the host can open the doors. */
const mayAdmitLater = (refusal: unknown): boolean =>
  mayPass(refusal) || ['event_full', 'doors_closed'].includes(failureCode(refusal));

/** Where a join link lands: it takes a seat and goes on to the lobby. */
export function JoinScreen({ navigation, route }: ScreenProps<'Join'>): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { server } = route.params;
  const code = joinRequestSchema.safeParse({ code: joinPath(route.params.code) }).data?.code;
  const join = useAction(
    useEventCalls().join,
    ({ id }) =>
      navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Venue', params: { id } }] }),
    code,
  );
  const signOut = useAction(api.signOut);
  const linkServer = server && readOrigin(server);
  const elsewhere = !!linkServer && linkServer !== api.baseUrl;

  // It tries whenever no refusal stands, so also by itself when the connection is back.
  const due = useIsFocused() && !elsewhere && !join.error;
  const tryJoin = useEffectEvent(join.run);
  useEffect(() => {
    if (code && due) tryJoin(code);
  }, [code, due]);

  const home = <Button label={t('common.home')} onPress={() => navigation.popToTop()} />;
  if (!code) {
    return (
      <MessageScreen title={t('join.badLink')} text={t('join.badLinkText')}>
        {home}
      </MessageScreen>
    );
  }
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
      {mayAdmitLater(join.cause) && (
        <Button kind="main" label={t('common.retry')} onPress={join.clear} />
      )}
      {home}
    </MessageScreen>
  );
}
