import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 2.7 },
  body: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
});
