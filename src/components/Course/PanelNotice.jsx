import PropTypes from 'prop-types';
import { View } from 'react-native';
import { DISTANCE_STATUSES } from '../../constants/distanceStatus.constants.js';
import { MAX_TEXT_SCALE, styles } from '../../styles/course/distancePanel.styles.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import Touchable from '../Touchable.jsx';

const textProps = { align: 'center', maxFontSizeMultiplier: MAX_TEXT_SCALE };

const PanelNotice = ({ status, onOpenSettings }) => {
  const { icon, title, message, hasSettingsButton } = DISTANCE_STATUSES[status];
  return (
    <View aria-live="polite" style={styles.notice}>
      <Icon name={icon} color="accent" />
      <AppText variant="smallStrong" {...textProps}>
        {title}
      </AppText>
      <AppText variant="caption" color="inkSecondary" {...textProps}>
        {message}
      </AppText>
      {hasSettingsButton && (
        <Touchable onPress={onOpenSettings} style={styles.settingsButton}>
          <AppText variant="smallStrong" color="accent" {...textProps}>
            Settings
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

PanelNotice.propTypes = {
  status: PropTypes.oneOf(Object.keys(DISTANCE_STATUSES)).isRequired,
  onOpenSettings: PropTypes.func.isRequired,
};

export default PanelNotice;
