import PropTypes from 'prop-types';
import { MAX_TEXT_SCALE, styles } from '../../styles/course/distanceStrip.styles.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import Touchable from '../Touchable.jsx';

const StripButton = ({ icon, label, onPress }) => (
  <Touchable onPress={onPress} style={styles.button}>
    <Icon name={icon} color="onAccent" />
    <AppText variant="captionStrong" color="onAccent" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
      {label}
    </AppText>
  </Touchable>
);

StripButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default StripButton;
