import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme/index.js';

export const styles = StyleSheet.create({
  fill: { backgroundColor: colors.fill },
  picture: { height: 140 },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  square: { width: 56, height: 56, borderRadius: radii.control },
  lines: { flex: 1, gap: spacing.md },
  titleLine: { width: '55%', height: 16, borderRadius: radii.pill },
  textLine: { width: '85%', height: 12, borderRadius: radii.pill },
});
