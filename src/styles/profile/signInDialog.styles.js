import { StyleSheet } from 'react-native';
import { fonts, spacing, typography } from '../../theme/index.js';

export const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.bold,
    fontSize: typography.figureSmall.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
