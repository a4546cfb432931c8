import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../theme/index.js';

const KEY_INSET = 3;

export const styles = StyleSheet.create({
  pad: { flexDirection: 'row', flexWrap: 'wrap', margin: -KEY_INSET },
  target: { width: '20%', padding: KEY_INSET },
  key: {
    flexGrow: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.accent },
});
