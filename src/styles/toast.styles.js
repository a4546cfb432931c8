import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme/index.js';

export const styles = StyleSheet.create({
  // The library wraps a toast in a full-width touchable, which would block the controls under it.
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    ...shadows.floating,
  },
  success: { backgroundColor: colors.ink },
  error: { backgroundColor: colors.danger },
});
