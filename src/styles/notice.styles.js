import { StyleSheet } from 'react-native';
import { radii, spacing } from '../theme/index.js';

export const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.control,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
