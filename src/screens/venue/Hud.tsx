import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { zoneName } from '~/client/format/zone-name';
import type { Visit } from '~/client/visit';
import { EVENT_CHANNEL } from '~/protocol/chat';
import { CLAP } from '~/protocol/claps';
import { Dock, DockButton } from '~/src/components/venue/Dock';
import { HUD_TOP, HudLayout } from '~/src/components/venue/HudLayout';
import { ListenOnlyNotice } from '~/src/components/venue/ListenOnlyNotice';
import { microphoneControl } from '~/src/components/venue/microphoneControl';
import { VenueBar } from '~/src/components/venue/VenueBar';
import {
  ConnectionNotice,
  NoViewNotice,
  StandingNotice,
  VoiceNotice,
} from '~/src/components/venue/VenueNotices';
import { useWorldInsets } from '~/src/hooks/bridge/useWorld';
import { useKeepAwake } from '~/src/hooks/device/useKeepAwake';
import { useFlash } from '~/src/hooks/useFlash';
import { useIsWide } from '~/src/hooks/useIsWide';
import { useUnread } from '~/src/hooks/venue/useChat';
import { HostEndWarning } from './HostPanel';
import { type OpenPanel, Panels } from './Panels';
import type { VenueParts } from './parts';

// A little longer than the server's interval, so that jitter gets no clap refused.
const CLAP_COOLDOWN_MS = CLAP.rate.ms * 1.1;

export function Hud(props: VenueParts & { visit: Visit }): ReactNode {
  const { event, world, microphone, visit, onLeave } = props;
  const { t } = useTranslation();
  const { status, zoneId, instance, standing, headcount } = useStore(visit.state);
  const { view, voice } = useStore(world.status);
  const unread = useUnread(visit, EVENT_CHANNEL) + useUnread(visit, zoneId);
  const [panel, setPanel] = useState<OpenPanel | null>(null);
  const [justClapped, flashClap] = useFlash(CLAP_COOLDOWN_MS);
  const [dockHeight, setDockHeight] = useState(0);
  const safe = useSafeAreaInsets();
  const wide = useIsWide();
  const live = status.state === 'live';
  const walking = panel === null;
  const closeMicrophone = microphone.close;

  useKeepAwake();
  // On a tablet the dock leaves the joystick's corner free.
  useWorldInsets(world, {
    ...safe,
    top: safe.top + HUD_TOP,
    bottom: wide ? safe.bottom : dockHeight,
  });
  useEffect(() => world.set({ type: 'controls', data: walking }), [world, walking]);
  useEffect(() => world.on('tap', (id) => setPanel({ kind: 'person', id })), [world]);
  useEffect(() => {
    if (standing.muted) closeMicrophone();
  }, [standing.muted, closeMicrophone]);

  const zone = zoneName(event, zoneId);
  const room = zone && (instance > 0 ? `${zone} ${instance + 1}` : zone);
  const hosting = event.role === 'organizer';
  const muteButton = microphoneControl(microphone, standing.muted);
  const open = (kind: Exclude<OpenPanel['kind'], 'person'>) => () => setPanel({ kind });
  const clap = (): void => {
    if (justClapped) return;
    flashClap();
    void visit.live.request(CLAP);
  };

  const bar = (
    <VenueBar
      title={event.title}
      whereabouts={room ? t('venue.whereabouts', { room, count: headcount.total }) : null}
      onLeave={onLeave}
      onHost={hosting ? open('host') : null}
    />
  );
  const notices = (
    <>
      {walking && <ConnectionNotice floating state={status.state} />}
      {walking && hosting && <HostEndWarning floating event={event} />}
      {live && (
        <VoiceNotice
          voice={voice}
          onResume={() => world.send({ type: 'resumeAudio', data: null })}
        />
      )}
      <ListenOnlyNotice floating microphone={microphone} onHelp={open('microphone')} />
      <StandingNotice
        {...standing}
        presenter={standing.presenter && !hosting}
        speaking={microphone.state === 'on'}
      />
      {view === 'unavailable' && <NoViewNotice />}
    </>
  );
  const dock = (
    <Dock unseen={!walking}>
      <DockButton {...muteButton} />
      <DockButton
        icon="clap"
        caption={t('venue.clap')}
        ground={justClapped ? 'brass' : 'raised'}
        tone={justClapped ? 'house' : 'text'}
        disabled={!live}
        onPress={clap}
      />
      <DockButton
        icon="chat"
        caption={t('panels.chat')}
        label={unread > 0 ? t('chat.unread', { count: unread }) : undefined}
        count={unread}
        onPress={open('chat')}
      />
      <DockButton icon="people" caption={t('panels.people')} onPress={open('people')} />
      <DockButton icon="map" caption={t('panels.map')} onPress={open('map')} />
    </Dock>
  );

  return (
    <>
      <HudLayout bar={bar} notices={notices} dock={dock} onDockHeight={setDockHeight} />
      {panel && (
        <Panels panel={panel} show={setPanel} event={event} visit={visit} muteButton={muteButton} />
      )}
    </>
  );
}
