import { t } from 'i18next';
import type { Microphone } from '~/src/types/world';
import type { DockControl } from './Dock';

/** The mute button: its icon and colour are the true state, and its words say what a tap does. */
export function microphoneControl(
  { state, open, close }: Microphone,
  mutedByHost: boolean,
): DockControl & { label: string } {
  if (state === 'off') {
    return {
      icon: 'muted',
      tone: 'rose',
      caption: t(mutedByHost ? 'microphone.muted' : 'microphone.unmute'),
      label: t(mutedByHost ? 'microphone.locked' : 'microphone.unmute'),
      disabled: mutedByHost,
      onPress: open,
    };
  }
  return {
    icon: 'microphone',
    ground: state === 'on' ? 'mint' : 'brass',
    tone: 'house',
    caption: t('microphone.mute'),
    label: t('microphone.mute'),
    onPress: close,
  };
}
