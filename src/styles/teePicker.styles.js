import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme/index.js';

export const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  pill: { flexGrow: 1 },
  swatch: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
