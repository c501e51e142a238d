import { t } from 'i18next';
import type { Microphone } from '../../types/world';
import type { DockControl } from './Dock';

/** The mute button: its caption is the true state, and its label says what a tap does. */
export function microphoneControl(
  { state, open, close }: Microphone,
  mutedByHost: boolean,
): DockControl & { label: string } {
  if (state === 'off') {
    return {
      icon: 'muted',
      tone: 'rose',
      caption: t('microphone.states.off'),
      label: t(mutedByHost ? 'microphone.locked' : 'microphone.unmute'),
      disabled: mutedByHost,
      onPress: open,
    };
  }
  return {
    icon: 'microphone',
    ground: state === 'on' ? 'mint' : 'brass',
    tone: 'house',
    caption: t(`microphone.states.${state}`),
    label: t('microphone.mute'),
    onPress: close,
  };
}
