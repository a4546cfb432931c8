import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  viewSwitch: { width: 180 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
