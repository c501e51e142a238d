import type { CSSProperties } from 'react';
import { colors, fonts, sizes, space } from '~/src/styles/theme';

/** `shared.field`, for the browser's own inputs. */
export const browserField = (invalid: boolean): CSSProperties => ({
  appearance: 'none',
  boxSizing: 'border-box',
  width: '100%',
  height: sizes.control,
  padding: `0 ${space.edge}px`,
  border: `1px solid ${invalid ? colors.rose : colors.line}`,
  borderRadius: sizes.control / 2,
  background: colors.seat,
  color: colors.text,
  font: `16px ${fonts.webSans}`,
});
