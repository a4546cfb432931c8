import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.sand,
  },
  standing: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    paddingVertical: 2,
    paddingRight: spacing.xs,
  },
  actions: { flexDirection: 'row' },
  concede: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.sm },
});
