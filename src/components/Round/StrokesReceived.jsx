import PropTypes from 'prop-types';
import { View } from 'react-native';
import { MAX_FIGURE_SCALE } from '../../constants/round.constants.js';
import { formatStrokeDotsCaption } from '../../helpers/holeScoreText.helper.js';
import useFigureScale from '../../hooks/round/useFigureScale.js';
import { styles } from '../../styles/round/strokeDots.styles.js';
import AppText from '../AppText.jsx';
import StrokeDots from './StrokeDots.jsx';

const DOT_SIZE = 8;

/** Stroke dots with a caption that explains them. A screen reader gets the dots' own label. */
const StrokesReceived = ({ count, hasCaption }) => {
  const scale = useFigureScale();
  return (
    <View style={styles.captioned}>
      <StrokeDots count={count} size={DOT_SIZE * scale} />
      {hasCaption && (
        <AppText
          aria-hidden
          variant="caption"
          color="inkSecondary"
          maxFontSizeMultiplier={MAX_FIGURE_SCALE}
        >
          {formatStrokeDotsCaption(count)}
        </AppText>
      )}
    </View>
  );
};

StrokesReceived.propTypes = {
  count: PropTypes.number.isRequired,
  hasCaption: PropTypes.bool.isRequired,
};

export default StrokesReceived;
