import { StyleSheet } from 'react-native';
import { colors, fonts, radii, spacing } from '../../theme/index.js';

export const KEY_HEIGHT = 56;

export const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: spacing.xs },
  key: {
    width: KEY_HEIGHT,
    height: KEY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  stepKey: { width: 52, backgroundColor: colors.accentTint },
  pickUpKey: { marginRight: spacing.xs, borderWidth: 1, borderColor: colors.border },
  pickedUp: { borderColor: colors.ink, backgroundColor: colors.ink },
  compact: { width: 48 },
  stacked: { flexGrow: 1 },
  unmarkedValue: { backgroundColor: colors.fill },
  emptyValue: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.outline },
  emptyFigure: { fontFamily: fonts.regular, fontSize: 26, lineHeight: 30 },
});
