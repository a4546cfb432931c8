import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../styles/detailRow.styles.js';
import { layoutStyles } from '../styles/layout.styles.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

const Footnote = ({ icon = 'information-outline', children }) => (
  <View style={styles.footnote}>
    <Icon name={icon} color="accent" />
    <AppText variant="small" color="inkSecondary" style={layoutStyles.fill}>
      {children}
    </AppText>
  </View>
);

Footnote.propTypes = { icon: PropTypes.string, children: PropTypes.node.isRequired };

export default Footnote;
