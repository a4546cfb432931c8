import PropTypes from 'prop-types';
import { View } from 'react-native';
import { describeStrokesReceived } from '../../helpers/holeScoreText.helper.js';
import { styles } from '../../styles/round/strokeDots.styles.js';

/** A filled dot for each stroke received, or a hollow one for each stroke given back. */
const StrokeDots = ({ count, size }) => {
  if (count === 0) return null;
  const dotStyle = [styles.dot, count > 0 && styles.filled, { width: size, height: size }];
  return (
    <View accessible role="img" aria-label={describeStrokesReceived(count)} style={styles.row}>
      {Array.from({ length: Math.abs(count) }, (_, index) => (
        <View key={index} style={dotStyle} />
      ))}
    </View>
  );
};

StrokeDots.propTypes = { count: PropTypes.number.isRequired, size: PropTypes.number.isRequired };

export default StrokeDots;
