import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failureText } from '~/client/format/failure-text';
import type { Closed } from '~/client/live-connection';
import type { EventView } from '~/protocol/event';
import { findVenue } from '~/protocol/venue/catalog';
import { Button } from '~/src/components/ui/Button';
import { BehindPanels, PanelStage } from '~/src/components/ui/PanelStage';
import { MessageScreen } from '~/src/components/ui/States';
import { Curtain } from '~/src/components/world/Curtain';
import { WorldView } from '~/src/components/world/WorldView';
import { useApi } from '~/src/hooks/account/AccountProvider';
import { useMicrophone } from '~/src/hooks/bridge/useMicrophone';
import { useWorld } from '~/src/hooks/bridge/useWorld';
import { useEvent } from '~/src/hooks/queries/events';
import { useVisit } from '~/src/hooks/venue/useVisit';
import { PendingScreen } from '~/src/screens/PendingScreen';
import { colors } from '~/src/styles/theme';
import type { ScreenProps } from '~/src/types/navigation';
import { Hud } from './Hud';
import { Lobby } from './Lobby';
import { HUD_TABLE } from './table';

const VISIT_PARTS = HUD_TABLE.flatMap(({ part }) => part ?? []);
const MAY_RETURN: Closed['reason'][] = ['replaced', 'not_open', 'refused'];

export function VenueScreen({ navigation, route }: ScreenProps<'Venue'>): ReactNode {
  const { t } = useTranslation();
  const query = useEvent(route.params.id, true);
  const [exit, setExit] = useState<Closed | null>(null);
  const event = query.data;
  const goHome = (): void => navigation.popToTop();
  useEffect(() => navigation.setOptions({ title: event?.title }), [navigation, event?.title]);
  // The cache learns of an end or a removal, and with it Home, even if that is next seen offline.
  const { refetch } = query;
  useEffect(() => {
    // After a sign-out a call would lead to Sign in, before the user has read why.
    if (exit && exit.reason !== 'signed_out') void refetch();
  }, [exit, refetch]);

  if (!event) return <PendingScreen query={query} onHome={goHome} />;
  const homeButton = <Button kind="main" label={t('common.home')} onPress={goHome} />;
  if (!findVenue(event.scenarioId)) {
    return (
      <MessageScreen title={t('exit.outdated_app.title')} text={t('venues.unknown')}>
        {homeButton}
      </MessageScreen>
    );
  }
  if (!exit)
    return <Venue key={event.id} event={event} onExit={setExit} onLeave={navigation.goBack} />;

  const backToLobby = (): void => {
    setExit(null);
    void refetch();
  };
  const { reason } = exit;
  const text = reason === 'refused' ? failureText(exit.failure) : t(`exit.${reason}.text`);
  return (
    <MessageScreen title={t(`exit.${reason}.title`)} text={text}>
      {MAY_RETURN.includes(reason) && (
        <Button label={t('exit.backToLobby')} onPress={backToLobby} />
      )}
      {homeButton}
    </MessageScreen>
  );
}

interface VenueProps {
  event: EventView;
  onExit: (exit: Closed) => void;
  onLeave: () => void;
}

/** One 3D page from the lobby to the exit, with the lobby or the controls over it. */
function Venue({ event, onExit, onLeave }: VenueProps): ReactNode {
  const { t } = useTranslation();
  const { baseUrl } = useApi();
  const [world, { generation, outdated, view }] = useWorld();
  const microphone = useMicrophone(world);
  const { visit, enter } = useVisit(event, world, VISIT_PARTS, onExit);
  const { title, scenarioId } = event;

  useEffect(
    () => world.set({ type: 'event', data: { title, scenarioId } }),
    [world, title, scenarioId],
  );
  useEffect(() => {
    if (outdated) onExit({ state: 'closed', reason: 'outdated_app' });
  }, [outdated, onExit]);

  const parts = { event, world, microphone, onLeave };
  return (
    <View role="main" style={styles.stage}>
      <PanelStage>
        <BehindPanels>
          <WorldView key={generation} server={baseUrl} host={world} title={t('venue.view')} />
          {view !== 'ready' && <Curtain loading={view === 'loading'} />}
        </BehindPanels>
        {visit ? (
          <Hud {...parts} table={HUD_TABLE} visit={visit} />
        ) : (
          <Lobby {...parts} onEnter={enter} />
        )}
      </PanelStage>
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, backgroundColor: colors.seat } });
