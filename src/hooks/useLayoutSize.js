import { useWindowDimensions } from 'react-native';
import useCapabilities from './useCapabilities.js';

const NARROW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.25;

/** The window, and whether a row should become a column: a narrow phone, or large text. */
const useLayoutSize = () => {
  const { display } = useCapabilities();
  const { width, height } = useWindowDimensions();
  const fontScale = display.getFontScale();
  return {
    width,
    height,
    fontScale,
    isNarrow: width < NARROW_WIDTH,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
};

export default useLayoutSize;
