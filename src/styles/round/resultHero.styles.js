import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  picture: { height: 128 },
  result: { padding: spacing.lg, backgroundColor: colors.accent },
  figure: { alignItems: 'center' },
});
