import { StyleSheet } from 'react-native';
import { colors, radii, spacing, typography } from '../../theme/index.js';

// The strip's height is fixed, so its text has little room to grow.
export const MAX_TEXT_SCALE = 1.1;

export const styles = StyleSheet.create({
  strip: {
    height: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  compact: { height: 64 },
  figures: { flexDirection: 'row' },
  target: { flexGrow: 1, alignItems: 'center' },
  figure: { flexGrow: 1, justifyContent: 'center' },
  // A nested line height would replace the figure's on Android and crop it.
  unit: { ...typography.captionStrong, lineHeight: undefined },
  pin: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.card,
  },
  button: {
    minWidth: 56,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + 2,
    borderRadius: radii.control,
    backgroundColor: colors.accentDark,
  },
});
