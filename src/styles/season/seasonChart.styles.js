import { StyleSheet } from 'react-native';
import { colors, radii, spacing, typography } from '../../theme/index.js';

const LABEL_WIDTH = 56;

export const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  touchArea: { pointerEvents: 'box-only' },
  line: { position: 'absolute', right: 0 },
  // The negative margins centre a label on its `left` and `top`.
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    marginTop: -typography.caption.lineHeight / 2,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  grossSwatch: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
  pointsSwatch: { width: 10, height: 10, borderRadius: 2, backgroundColor: colors.sandStrong },
  selection: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  selectedRound: { flex: 1, paddingVertical: spacing.sm },
});
