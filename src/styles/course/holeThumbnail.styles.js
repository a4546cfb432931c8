import { StyleSheet } from 'react-native';
import { radii } from '../../theme/index.js';
import { mapColors } from '../../theme/mapColors.js';

export const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: mapColors.rough,
  },
});
