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
  // Text that a tap changes goes below the keys, so they do not move under the thumb.
  stackedEntry: { flexDirection: 'column-reverse', gap: spacing.xs },
  headline: { lineHeight: typography.figureSmall.lineHeight },
});
