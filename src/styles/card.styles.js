import { StyleSheet } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme/index.js';

export const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, ...shadows.card },
  all: { padding: spacing.lg },
  horizontal: { paddingHorizontal: spacing.lg },
  none: { overflow: 'hidden' },
});
