import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme/index.js';

export const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0 },
  keyboardSafeArea: { flex: 1 },
  dialog: {
    maxHeight: '94%',
    marginHorizontal: spacing.lg,
    marginVertical: 0,
    borderRadius: spacing.xl,
    backgroundColor: colors.card,
  },
  scroll: { marginTop: 0 },
  content: { padding: spacing.xl, gap: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
