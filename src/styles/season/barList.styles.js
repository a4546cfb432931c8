import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';

const BAR_HEIGHT = 12;
const BAR_RADIUS = 4;

export const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  track: { flex: 1, height: BAR_HEIGHT },
  fullTrack: { flexBasis: '100%' },
  // A bar of zero still marks the axis.
  bar: { position: 'absolute', minWidth: 2, height: BAR_HEIGHT, borderRadius: BAR_RADIUS },
  value: { minWidth: 38 },
});
