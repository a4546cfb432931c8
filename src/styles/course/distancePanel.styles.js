import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/index.js';

// The panel's width is fixed, so its text has little room to grow.
export const MAX_TEXT_SCALE = 1.2;

export const styles = StyleSheet.create({
  panel: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.accent },
  stackedFigure: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.sm },
  inlineFigure: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 1,
  },
  centre: { backgroundColor: colors.accentDark },
  unit: { marginTop: -spacing.xs },
  pin: { backgroundColor: colors.card },
  notice: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs + 2,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
  },
  settingsButton: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
});
