import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from '../theme/index.js';

export const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { borderRadius: radii.pill },
  raised: { borderRadius: radii.pill, backgroundColor: colors.card, ...shadows.card },
  outlined: {
    width: sizes.button,
    minHeight: sizes.button,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
