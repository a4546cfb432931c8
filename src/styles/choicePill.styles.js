import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme/index.js';

export const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
});
