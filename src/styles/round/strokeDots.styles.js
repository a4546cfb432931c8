import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme/index.js';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  dot: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.ink },
  filled: { backgroundColor: colors.ink },
});
