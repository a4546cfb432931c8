import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  firstFrame: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastFrame: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  surface: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
  swipedSurface: { backgroundColor: colors.fill },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 64,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  stackedRow: { paddingLeft: spacing.lg },
  stackedTotals: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg },
  date: { width: sizes.dateColumn, alignItems: 'center' },
  narrowDate: { width: sizes.button, marginRight: -spacing.xs },
  text: { flex: 1, gap: 2 },
  editAction: { marginRight: spacing.xs },
  swipeAction: {
    minWidth: sizes.dateColumn,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.danger,
  },
});
