import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/index.js';

// Just under a seventh, so that rounding to pixels never wraps the last day of a week.
const DAY_WIDTH = '14.28%';
const MAX_WEEK_COUNT = 6;

export const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.xs },
  weekdays: { flexDirection: 'row' },
  weekday: { width: DAY_WIDTH },
  // The height is the same for every month, so the month buttons do not move between taps.
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    height: MAX_WEEK_COUNT * sizes.touchTarget,
  },
  cell: { width: DAY_WIDTH, alignItems: 'center' },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  buttons: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
