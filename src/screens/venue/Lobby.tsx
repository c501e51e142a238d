import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { countdown } from '~/client/format/times';
import { scheduleOf } from '~/protocol/event';
import { doorsOpenAt, doorsState } from '~/protocol/event-rules';
import { SECOND } from '~/protocol/limits';
import { Playbill } from '~/src/components/events/Poster';
import { Toggle } from '~/src/components/forms/Toggle';
import { LOBBY_COLUMN, LobbySheet } from '~/src/components/lobby/LobbySheet';
import { SoundCheck } from '~/src/components/lobby/SoundCheck';
import { Button } from '~/src/components/ui/Button';
import { Panel } from '~/src/components/ui/Panel';
import { BehindPanels } from '~/src/components/ui/PanelStage';
import { Text } from '~/src/components/ui/Text';
import { ListenOnlyNotice, MicrophoneHelp } from '~/src/components/venue/ListenOnlyNotice';
import { useWorldInsets } from '~/src/hooks/bridge/useWorld';
import { useNow } from '~/src/hooks/queries/clock';
import { useIsWide } from '~/src/hooks/useIsWide';
import { shared } from '~/src/styles/shared';
import type { VenueParts } from '~/src/types/hud';

export function Lobby(props: VenueParts & { onEnter: () => void }): ReactNode {
  const { event, world, microphone, onLeave, onEnter } = props;
  const { t, i18n } = useTranslation();
  const wide = useIsWide();
  const { tone } = useStore(world.status);
  const [speakAtEntry, setSpeakAtEntry] = useState(false);
  const [helping, setHelping] = useState(false);
  const [covered, setCovered] = useState(0);
  const columnSide = i18n.dir() === 'rtl' ? 'left' : 'right';
  useWorldInsets(world, {
    top: 0,
    right: 0,
    bottom: covered,
    left: 0,
    [columnSide]: wide ? LOBBY_COLUMN : 0,
  });

  const now = useNow(SECOND);
  const schedule = scheduleOf(event);
  const doors = doorsState(schedule, now);
  const closedText =
    doors === 'ended' || event.status === 'draft'
      ? t(doors === 'ended' ? 'exit.ended.title' : 'lobby.draft')
      : t('lobby.doorsOpenIn', { time: countdown(doorsOpenAt(schedule.startsAt) - now) });

  const enter = (): void => {
    if (speakAtEntry) microphone.open();
    else microphone.close();
    world.send({ type: 'resumeAudio', data: null });
    onEnter();
  };

  const footer = (
    <>
      {doors !== 'open' && (
        <Text role="timer" variant="strong" tone="brass" center>
          {closedText}
        </Text>
      )}
      <Button kind="main" label={t('lobby.enter')} disabled={doors !== 'open'} onPress={enter} />
    </>
  );
  return (
    <>
      <BehindPanels>
        <LobbySheet onBack={onLeave} onCover={setCovered} footer={footer}>
          <Playbill event={event} variant={wide ? 'display' : 'heading'} />
          <View style={shared.tightStack}>
            <SoundCheck
              microphone={microphone}
              level={world.microphoneLevel}
              tone={tone}
              onTestTone={() => world.send({ type: 'testTone', data: null })}
            />
            {microphone.problem ? (
              <ListenOnlyNotice microphone={microphone} onHelp={() => setHelping(true)} />
            ) : (
              <Toggle
                label={t('lobby.speakAtEntry')}
                value={speakAtEntry}
                onChange={setSpeakAtEntry}
              />
            )}
          </View>
        </LobbySheet>
      </BehindPanels>
      {helping && (
        <Panel title={t('microphone.title')} onClose={() => setHelping(false)}>
          <MicrophoneHelp microphone={microphone} />
        </Panel>
      )}
    </>
  );
}
