import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  tile: { padding: spacing.md, paddingRight: spacing.sm },
});
