import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowButton: { flexGrow: 1, minWidth: '45%' },
  question: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.sand },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
});
