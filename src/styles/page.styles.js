import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme/index.js';

export const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.md },
  tabTitle: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 2 },
  sectionHeading: { marginTop: spacing.sm },
  pinnedBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  pinnedRow: { flexDirection: 'row', alignItems: 'stretch' },
});
