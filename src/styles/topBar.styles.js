import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme/index.js';

export const styles = StyleSheet.create({
  bar: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  // Equal sides keep the title centred until it needs their room.
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  withAction: { minWidth: 76 },
  centre: { flexShrink: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
