import { StyleSheet } from 'react-native';
import { colors, fonts, radii, sizes, spacing, typography } from '../../theme/index.js';

export const styles = StyleSheet.create({
  filters: { gap: spacing.xs },
  searchBox: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  searchInput: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.ink,
  },
  dietScroll: { marginHorizontal: -spacing.lg },
  diets: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
