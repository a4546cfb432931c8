import { MAX_FIGURE_SCALE } from '../../constants/round.constants.js';
import AppText from '../AppText.jsx';

/** One line of the grid, which grows with the text size no further than its cells do. */
const GridText = (props) => (
  <AppText
    variant="captionStrong"
    numberOfLines={1}
    maxFontSizeMultiplier={MAX_FIGURE_SCALE}
    {...props}
  />
);

export default GridText;
