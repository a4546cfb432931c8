import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme/index.js';

/** Arrangements that recur on every screen. */
export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  spread: { justifyContent: 'space-between' },
  topDivider: { borderTopWidth: 1, borderTopColor: colors.divider },
  pressed: { opacity: 0.65 },
});
