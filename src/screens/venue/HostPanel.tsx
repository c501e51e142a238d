import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { clockTime } from '~/client/format/times';
import { soundLeftOutPart } from '~/client/host/sound-left-out';
import { can } from '~/protocol/permissions';
import { Toggle } from '~/src/components/forms/Toggle';
import { Button } from '~/src/components/ui/Button';
import { ConfirmButton } from '~/src/components/ui/Confirm';
import { ErrorNotice, Notice } from '~/src/components/ui/Notice';
import { Panel } from '~/src/components/ui/Panel';
import { Text } from '~/src/components/ui/Text';
import { StageButton } from '~/src/components/venue/StageButton';
import { ConnectionNotice, Dismissible } from '~/src/components/venue/VenueNotices';
import { useEventCalls } from '~/src/hooks/queries/events';
import { useMuteRoom } from '~/src/hooks/queries/people';
import { useAction } from '~/src/hooks/useAction';
import { EXTENSION_MINUTES, useExtend } from '~/src/hooks/venue/useExtend';
import { useGoTo } from '~/src/hooks/venue/useGoTo';
import { InvitationCard } from '~/src/screens/InvitationCard';
import { shared } from '~/src/styles/shared';
import type { HudRow, RowPanelProps, RowProps } from '~/src/types/hud';

export const hostRow: HudRow = {
  place: 'bar',
  permission: 'people.moderate',
  part: soundLeftOutPart,
  useControl({ open }) {
    const { t } = useTranslation();
    return { icon: 'host', caption: t('host.title'), ground: 'veil', tone: 'brass', onPress: open };
  },
  Panel: HostPanel,
  Notices: SoundLeftOutNotice,
};

function SoundLeftOutNotice({ visit }: RowProps): ReactNode {
  const { t } = useTranslation();
  if (!useStore(visit.get(soundLeftOutPart))) return null;
  return <Dismissible icon="sound" {...t('host.soundLeftOut', { returnObjects: true })} />;
}

function HostPanel({ event, visit, frame }: RowPanelProps): ReactNode {
  const { t } = useTranslation();
  const { standing, status } = useStore(visit.state);
  const soundLeftOut = useStore(visit.get(soundLeftOutPart));
  const calls = useEventCalls();
  const muteRoom = useMuteRoom(event.id);
  const goTo = useGoTo(visit, frame.onClose);
  const extend = useExtend(event);
  const end = useAction(() => calls.end(event.id));
  const runsEvent = can(standing, 'event.run');
  return (
    // This panel shows the end itself, so the warning of it would bring a second button to extend.
    <Panel {...frame} notice={<ConnectionNotice state={status.state} />} title={t('host.title')}>
      <ScrollView contentContainerStyle={[shared.panelBody, shared.tightStack]}>
        {soundLeftOut && (
          <Notice icon="sound" {...t('host.soundLeftOut', { returnObjects: true })} />
        )}
        <View style={shared.card}>
          <Toggle
            label={t('host.muteRoom')}
            hint={t('host.muteRoomHint')}
            value={standing.roomMuted}
            onChange={muteRoom.run}
          />
          <View style={shared.row}>
            <Text style={shared.grow}>{t('host.endsAt', { time: clockTime(event.endsAt) })}</Text>
            {runsEvent && (
              <Button
                compact
                label={t('host.extend', { count: EXTENSION_MINUTES })}
                busy={extend.busy}
                onPress={extend.run}
                style={styles.extend}
              />
            )}
          </View>
          {can(standing, 'stage.present') && <StageButton goTo={goTo} />}
          <ErrorNotice text={muteRoom.error ?? extend.error ?? goTo.error} />
        </View>
        <InvitationCard event={event} />
        {runsEvent && (
          <ConfirmButton
            label={t('event.end')}
            question={t('event.questions.end', { returnObjects: true })}
            action={end}
          />
        )}
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({ extend: { maxWidth: '60%' } });
