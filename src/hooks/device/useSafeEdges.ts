import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The system's insets. A notch stays where it is, so in a right-to-left language its side changes name. */
export function useSafeEdges(): Record<'top' | 'bottom' | 'start' | 'end', number> {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const turned = useTranslation().i18n.dir() === 'rtl';
  return { top, bottom, start: turned ? right : left, end: turned ? left : right };
}
