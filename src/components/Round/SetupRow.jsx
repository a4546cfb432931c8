import PropTypes from 'prop-types';
import { View } from 'react-native';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/round/newRound.styles.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import Touchable from '../Touchable.jsx';

/** A setting and its present value, which opens a picker. */
const SetupRow = ({ icon, title, value, onPress }) => (
  <Touchable onPress={onPress} style={styles.settingRow}>
    <Icon name={icon} size={22} color="accent" />
    <View style={[layoutStyles.fill, layoutStyles.wrappingRow, layoutStyles.spread]}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText color="inkSecondary" style={layoutStyles.shrink}>
        {value}
      </AppText>
    </View>
    <Icon name="chevron-right" color="inkSecondary" />
  </Touchable>
);

SetupRow.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default SetupRow;
