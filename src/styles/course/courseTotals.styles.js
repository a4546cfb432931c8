import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.accent,
  },
  column: { flexGrow: 1, alignItems: 'center' },
});
