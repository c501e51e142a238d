import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LiveStatus } from '~/client/live-connection';
import type { VoiceState } from '~/protocol/bridge';
import type { Standing } from '~/protocol/socket';
import { Button, IconButton } from '~/src/components/ui/Button';
import type { IconName } from '~/src/components/ui/Icon';
import { Notice } from '~/src/components/ui/Notice';

interface ConnectionProps {
  state: LiveStatus['state'];
  floating?: boolean;
}

export function ConnectionNotice({ state, floating }: ConnectionProps): ReactNode {
  const { t } = useTranslation();
  if (state !== 'connecting' && state !== 'reconnecting') return null;
  return (
    <Notice
      floating={floating}
      icon="spinner"
      title={t(`venue.${state}`)}
      text={floating && state === 'reconnecting' ? t('venue.reconnectingText') : null}
    />
  );
}

interface DismissibleProps {
  icon?: IconName;
  title: string;
  text: string;
}

export function Dismissible(props: DismissibleProps): ReactNode {
  const { t } = useTranslation();
  const [dismissed, setDismissed] = useState(false);
  if (dismissed) return null;
  return (
    <Notice floating {...props}>
      <IconButton icon="close" label={t('common.dismiss')} onPress={() => setDismissed(true)} />
    </Notice>
  );
}

export function NoViewNotice(): ReactNode {
  const { t } = useTranslation();
  return <Dismissible {...t('venue.noView', { returnObjects: true })} />;
}

export function StandingNotice(props: Standing & { speaking: boolean }): ReactNode {
  const { muted, presenter, roomMuted, speaking } = props;
  const { t } = useTranslation();
  // From the host's mute until the user's own unmute.
  const [wasMuted, setWasMuted] = useState(muted);
  if (muted ? !wasMuted : wasMuted && speaking) setWasMuted(muted);
  const free = presenter ? 'presenter' : wasMuted ? 'allowed' : null;
  const kind = muted ? (roomMuted ? 'roomMuted' : 'muted') : free;
  if (!kind) return null;
  const words = t(`venue.standing.${kind}`, { returnObjects: true });
  return (
    <Dismissible key={kind} icon={muted ? 'muted' : presenter ? 'star' : 'microphone'} {...words} />
  );
}

interface VoiceProps {
  voice: VoiceState;
  onResume: () => void;
}

export function VoiceNotice({ voice: { link, soundBlocked }, onResume }: VoiceProps): ReactNode {
  const { t } = useTranslation();
  // Each retry passes through "connecting", and the notice should not blink with it.
  const [trouble, setTrouble] = useState<typeof link>('idle');
  if (link !== 'connecting' && link !== trouble) setTrouble(link);

  if (trouble === 'unreachable' || trouble === 'unavailable' || trouble === 'unsupported') {
    return <Notice floating title={t('voice.none')} text={t(`voice.${trouble}`)} />;
  }
  if (!soundBlocked) return null;
  return (
    <Notice floating icon="sound" title={t('voice.paused')}>
      <Button compact label={t('voice.resume')} onPress={onResume} />
    </Notice>
  );
}
