import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { ILLUSTRATIONS } from '../constants/illustrations.constants.js';
import { stylePropType } from '../constants/propTypes.constants.js';

/** One of the bundled 2:1 drawings, cropped to the size that `style` gives. */
const Illustration = ({ name, contentPosition = 'center', style }) => (
  <Image
    source={ILLUSTRATIONS[name]}
    contentPosition={contentPosition}
    accessibilityLabel=""
    aria-hidden
    style={style}
  />
);

Illustration.propTypes = {
  name: PropTypes.oneOf(Object.keys(ILLUSTRATIONS)).isRequired,
  contentPosition: PropTypes.oneOfType([PropTypes.string, PropTypes.object]),
  style: stylePropType.isRequired,
};

export default Illustration;
