import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme/index.js';

export const styles = StyleSheet.create({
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
