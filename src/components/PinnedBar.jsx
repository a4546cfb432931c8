import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from '../styles/page.styles.js';
import { spacing } from '../theme/index.js';

/** The bar at the foot of a page, within reach of a thumb. */
const PinnedBar = ({ isStacked = false, children }) => {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  return (
    <View style={[styles.pinnedBar, !isStacked && styles.pinnedRow, { paddingBottom }]}>
      {children}
    </View>
  );
};

PinnedBar.propTypes = { isStacked: PropTypes.bool, children: PropTypes.node.isRequired };

export default PinnedBar;
