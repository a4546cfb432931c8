import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  captioned: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.ink },
  filled: { backgroundColor: colors.ink },
});
