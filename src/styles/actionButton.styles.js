import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme/index.js';

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.danger },
  pill: {
    minHeight: sizes.touchTarget,
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  disabled: { backgroundColor: colors.fill, borderColor: colors.fill },
});
