import PropTypes from 'prop-types';
import { View } from 'react-native';
import { stylePropType } from '../constants/propTypes.constants.js';
import { styles } from '../styles/card.styles.js';
import Touchable from './Touchable.jsx';

/** A white surface; a button when it has `onPress`. */
const Card = ({ padding = 'all', onPress, style, ...viewProps }) => {
  const cardStyle = [styles.card, styles[padding], style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
};

Card.propTypes = {
  padding: PropTypes.oneOf(['all', 'horizontal', 'none']),
  onPress: PropTypes.func,
  style: stylePropType,
};

export default Card;
