import { MAX_FIGURE_SCALE } from '../../constants/round.constants.js';
import useLayoutSize from '../useLayoutSize.js';

/** The factor by which a box that holds a figure grows with the text size. */
const useFigureScale = () => Math.max(1, Math.min(useLayoutSize().fontScale, MAX_FIGURE_SCALE));

export default useFigureScale;
