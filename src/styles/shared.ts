import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from './theme';

export const shared = StyleSheet.create({
  fill: { flex: 1 },
  /** Takes the rest of a row, and lets long text in it wrap or be cut. */
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stack: { gap: space.lg },
  tightStack: { gap: space.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  card: {
    backgroundColor: colors.seat,
    borderRadius: radius.sheet,
    padding: space.edge,
    gap: space.lg,
  },
  field: {
    minHeight: sizes.control,
    paddingHorizontal: space.edge,
    borderRadius: sizes.control / 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.seat,
    color: colors.text,
    fontSize: 16,
  },
  invalidField: { borderColor: colors.rose },
  panelBody: { paddingHorizontal: space.edge, paddingBottom: space.edge, gap: space.lg },
  pressed: { opacity: 0.7 },
  unseen: { opacity: 0 },
  disabled: { opacity: 0.45 },
  /** Touches beside its children reach the 3D page underneath. */
  passThrough: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
});
