import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  header: { borderRadius: radii.card, backgroundColor: colors.accent },
  titleRow: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs + 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.lightOverlay,
  },
});
