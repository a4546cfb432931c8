import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  card: {
    minHeight: 100,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  dateColumn: {
    minWidth: sizes.dateColumn,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
  body: { flex: 1, paddingLeft: spacing.lg },
  status: { marginTop: spacing.xs },
});
