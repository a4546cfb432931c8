import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../theme/index.js';

export const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
    ...shadows.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: sizes.tabBar / 2,
  },
  activeTab: { backgroundColor: colors.lightOverlay },
});
