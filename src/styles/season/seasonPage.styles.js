import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  // The rows join into one card.
  list: { gap: 0 },
  yearScroll: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  years: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  listHeading: { marginBottom: spacing.sm },
});
