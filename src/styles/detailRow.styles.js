import { StyleSheet } from 'react-native';
import { spacing } from '../theme/index.js';

const iconRow = { flexDirection: 'row', alignItems: 'center', gap: spacing.md };

export const styles = StyleSheet.create({
  row: { ...iconRow, minHeight: 56, paddingVertical: spacing.sm + 2 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  footnote: { ...iconRow, paddingHorizontal: spacing.xs },
});
