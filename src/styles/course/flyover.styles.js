import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/index.js';

export const styles = StyleSheet.create({
  posterArea: { flexGrow: 1, minHeight: 96, alignItems: 'center', justifyContent: 'center' },
  poster: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  playDisc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  modal: { flex: 1, backgroundColor: colors.ink },
  modalBar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  player: { width: '100%', height: '100%' },
});
