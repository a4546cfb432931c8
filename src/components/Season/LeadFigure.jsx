import PropTypes from 'prop-types';
import { View } from 'react-native';
import { layoutStyles } from '../../styles/layout.styles.js';
import AppText from '../AppText.jsx';

const LeadFigure = ({ value, caption }) => (
  <View accessible style={layoutStyles.wrappingRow}>
    <AppText variant="figure" color="accent">
      {value}
    </AppText>
    <AppText variant="small" color="inkSecondary" style={layoutStyles.shrink}>
      {caption}
    </AppText>
  </View>
);

LeadFigure.propTypes = { value: PropTypes.string.isRequired, caption: PropTypes.string.isRequired };

export default LeadFigure;
