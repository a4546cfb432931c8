import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    padding: spacing.xs + 1,
    paddingRight: spacing.sm + 2,
  },
  number: { width: 38 },
  length: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
