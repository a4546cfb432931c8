import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../theme/index.js';

export const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  target: { flexGrow: 1, minWidth: sizes.touchTarget, padding: spacing.xs },
  segment: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
  },
  selected: { backgroundColor: colors.card, ...shadows.card },
});
