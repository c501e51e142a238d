import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { can } from '~/protocol/permissions';
import { Notice } from '~/src/components/ui/Notice';
import { Panel } from '~/src/components/ui/Panel';
import { ListenOnlyNotice, MicrophoneHelp } from '~/src/components/venue/ListenOnlyNotice';
import { StandingNotice } from '~/src/components/venue/VenueNotices';
import type { Control, HudRow, RowPanelProps, RowProps } from '~/src/types/hud';

export const microphoneRow: HudRow = {
  place: 'pinned',
  useControl: useMuteButton,
  Panel: MicrophonePanel,
  Notices: MicrophoneNotices,
};

/** Its icon and colour are the true state, and its words say what a tap does. */
function useMuteButton({ microphone, visit, open: explain }: RowProps): Control {
  const { t } = useTranslation();
  const { state, problem, open, close } = microphone;
  const mutedByHost = useStore(visit.state, ({ standing }) => standing.muted);
  // From a tap on Unmute until it has worked, or the user has been told why not.
  const [asked, setAsked] = useState(false);

  useEffect(() => {
    if (mutedByHost) close();
  }, [mutedByHost, close]);
  useEffect(() => {
    if (asked && problem) explain();
    if (problem || mutedByHost || state === 'on') setAsked(false);
  }, [asked, problem, mutedByHost, state, explain]);

  if (state === 'off') {
    return {
      icon: 'muted',
      tone: 'rose',
      caption: t(mutedByHost ? 'microphone.muted' : 'microphone.unmute'),
      label: mutedByHost ? t('microphone.locked') : undefined,
      disabled: mutedByHost,
      repeatable: true,
      onPress() {
        setAsked(true);
        open();
      },
    };
  }
  return {
    icon: state === 'paused' ? 'muted' : 'microphone',
    ground: state === 'on' ? 'mint' : 'brass',
    tone: 'house',
    caption: t('microphone.mute'),
    repeatable: true,
    onPress() {
      setAsked(false);
      close();
    },
  };
}

function MicrophonePanel({ microphone, frame }: RowPanelProps): ReactNode {
  const { t } = useTranslation();
  const { problem } = microphone;
  const { onClose } = frame;
  useEffect(() => {
    if (!problem) onClose();
  }, [problem, onClose]);
  return (
    <Panel {...frame} title={t('microphone.title')}>
      <MicrophoneHelp microphone={microphone} />
    </Panel>
  );
}

function MicrophoneNotices({ microphone, visit, open }: RowProps): ReactNode {
  const { t } = useTranslation();
  const standing = useStore(visit.state, (state) => state.standing);
  return (
    <>
      <ListenOnlyNotice floating microphone={microphone} onHelp={() => open()} />
      {microphone.state === 'paused' && (
        <Notice floating icon="muted" {...t('microphone.paused', { returnObjects: true })} />
      )}
      <StandingNotice
        {...standing}
        presenter={standing.presenter && !can(standing, 'event.run')}
        speaking={microphone.state === 'on'}
      />
    </>
  );
}
