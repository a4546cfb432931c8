import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: {
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  columns: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { backgroundColor: colors.accentTint },
  position: { minWidth: spacing.lg + 2 },
  figure: { width: 48, alignItems: 'flex-end' },
  stackedFigure: {
    flexGrow: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    alignItems: 'center',
  },
});
