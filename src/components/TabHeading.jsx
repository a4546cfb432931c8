import PropTypes from 'prop-types';
import { View } from 'react-native';
import { layoutStyles } from '../styles/layout.styles.js';
import { styles } from '../styles/page.styles.js';
import AppText from './AppText.jsx';
import PageTitle from './PageTitle.jsx';

/** The large title of a tab, with `children` as its action. */
const TabHeading = ({ eyebrow, title, children }) => (
  <View style={layoutStyles.wrappingRow}>
    <View style={styles.tabTitle}>
      <AppText variant="label" color="inkMuted">
        {eyebrow}
      </AppText>
      <PageTitle title={title} />
    </View>
    {children}
  </View>
);

TabHeading.propTypes = {
  eyebrow: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  children: PropTypes.node,
};

export default TabHeading;
