import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme/index.js';

export const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  outline: { borderRadius: radii.control },
  input: { backgroundColor: colors.card },
  multiline: { minHeight: 80 },
});
