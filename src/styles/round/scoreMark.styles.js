import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme/index.js';

const LARGE_MARK_SIZE = 44;

export const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
});

export function getMarkSizeStyles(size) {
  const isLarge = size >= LARGE_MARK_SIZE;
  const fontSize = Math.round(size * (isLarge ? 0.5 : 0.58));
  const square = {
    borderWidth: isLarge ? 2 : 1,
    borderColor: isLarge ? colors.ink : colors.outline,
    borderRadius: size / 6,
  };
  return {
    mark: { width: size, height: size },
    figure: { fontSize, lineHeight: Math.round(fontSize * 1.25), letterSpacing: -0.5 },
    birdie: { borderRadius: radii.pill, backgroundColor: colors.accent },
    bogey: square,
    double: square,
    innerSquare: { ...square, position: 'absolute', inset: size / 20, borderRadius: size / 11 },
  };
}
