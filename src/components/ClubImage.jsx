import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { stylePropType } from '../constants/propTypes.constants.js';
import useClubImage from '../hooks/useClubImage.js';
import { styles } from '../styles/skeleton.styles.js';
import Illustration from './Illustration.jsx';

/**
 * A picture published by the club, in a box whose size `style` fixes. `width` is the width shown,
 * in points, and defaults to the screen's. A missing or broken picture shows `fallback`.
 */
const ClubImage = ({ url, width, fallback, style }) => {
  const { uri, markFailed } = useClubImage(url, width);
  if (!uri) return <Illustration name={fallback} style={style} />;
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory-disk"
      onError={markFailed}
      accessibilityLabel=""
      aria-hidden
      style={[styles.fill, style]}
    />
  );
};

ClubImage.propTypes = {
  url: PropTypes.string,
  width: PropTypes.number,
  fallback: PropTypes.string.isRequired,
  style: stylePropType.isRequired,
};

export default ClubImage;
