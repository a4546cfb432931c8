import PropTypes from 'prop-types';
import { View } from 'react-native';
import { getScoreType } from '../../golf/index.js';
import { getMarkSizeStyles, styles } from '../../styles/round/scoreMark.styles.js';
import AppText from '../AppText.jsx';

/**
 * Strokes marked as on paper: a filled circle under par, a square for a bogey, a double square for
 * worse, and a dash for a pick-up (null). The figure is sized from `size`, which the caller scales.
 */
const ScoreMark = ({ strokes, par, size = 24, isFigureHidden = false }) => {
  const type = strokes === null ? 'par' : getScoreType(strokes - par);
  const sizeStyles = getMarkSizeStyles(size);
  return (
    <View style={[styles.mark, sizeStyles.mark, sizeStyles[type]]}>
      {type === 'double' && <View style={sizeStyles.innerSquare} />}
      {!isFigureHidden && (
        <AppText
          variant="figure"
          color={type === 'birdie' ? 'onAccent' : 'ink'}
          allowFontScaling={false}
          style={sizeStyles.figure}
        >
          {strokes ?? '–'}
        </AppText>
      )}
    </View>
  );
};

ScoreMark.propTypes = {
  strokes: PropTypes.number,
  par: PropTypes.number.isRequired,
  size: PropTypes.number,
  isFigureHidden: PropTypes.bool,
};

export default ScoreMark;
