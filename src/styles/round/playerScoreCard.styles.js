import { StyleSheet } from 'react-native';
import { colors, spacing, typography } from '../../theme/index.js';

export const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm + 1,
    borderWidth: 2,
    borderColor: colors.card,
  },
  next: { borderColor: colors.accent },
  entry: { flexDirection: 'row', alignItems: 'center' },
  stackedEntry: { gap: spacing.xs },
  // One line height for both states, so the keys do not move under the thumb after the first tap.
  headline: { lineHeight: typography.figureSmall.lineHeight },
});
