import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  key: {
    width: spacing.xxxl,
    minHeight: spacing.xxxl,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  disabledKey: { backgroundColor: colors.fill },
  value: { minWidth: spacing.xxxl },
});
