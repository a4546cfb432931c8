import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/index.js';

export const SIDE_TEXT_COLORS = { A: 'onAccent', B: 'sandInk' };

export const styles = StyleSheet.create({
  A: { backgroundColor: colors.accent },
  B: { backgroundColor: colors.sandStrong },
  badge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.track },
  target: { width: sizes.touchTarget + spacing.xs, height: sizes.touchTarget, padding: spacing.xs },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.badge },
});
