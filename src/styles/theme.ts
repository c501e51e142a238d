import { Platform } from 'react-native';
import { THEME } from '~/protocol/colors';

export const colors = {
  ...THEME,
  /** `house`, for controls that float over the venue. */
  veil: `${THEME.house}EB`,
  scrim: 'rgba(12, 6, 17, 0.55)',
} as const;
export type Tone = keyof typeof colors;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 } as const;
export const radius = { small: 12, medium: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  control: 48,
  target: 44,
  column: 560,
  sidePanel: 400,
  /** From this width on, a screen has two columns and a panel sits on the right. */
  wide: 900,
} as const;

export const fonts = {
  serif: Platform.select({
    ios: 'Georgia',
    android: 'serif',
    default: 'Georgia, "Noto Serif", serif',
  }),
  webSans: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
} as const;
