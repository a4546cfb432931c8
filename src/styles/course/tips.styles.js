import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs + 2 },
  holePill: { flexGrow: 1, flexBasis: '30%' },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  picture: { width: '100%', height: 148 },
  featured: { gap: spacing.xs, padding: spacing.lg, paddingTop: spacing.md },
  text: { gap: 2 },
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  author: { marginTop: spacing.xs },
});
