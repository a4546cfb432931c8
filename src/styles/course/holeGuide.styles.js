import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  // Cancels the page's gutters.
  fullBleed: { marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
  advice: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  narrowFlyover: { width: 120 },
  wideFlyover: { minHeight: 190 },
  tip: { padding: spacing.md },
});
