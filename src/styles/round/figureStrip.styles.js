import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  titleBeside: { width: 62, alignSelf: 'center', paddingLeft: spacing.md },
  titleAbove: { width: '100%', paddingHorizontal: spacing.md },
  item: { flexGrow: 1, flexBasis: 0, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  halfWidth: { flexBasis: '50%' },
});
