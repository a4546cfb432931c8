import PropTypes from 'prop-types';
import { View } from 'react-native';
import { TONES } from '../constants/tones.constants.js';
import { styles } from '../styles/badge.styles.js';
import { layoutStyles } from '../styles/layout.styles.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

const Badge = ({ label, tone = 'sand', icon }) => {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="captionStrong" color={color} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
};

Badge.propTypes = {
  label: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(Object.keys(TONES)),
  icon: PropTypes.string,
};

export default Badge;
