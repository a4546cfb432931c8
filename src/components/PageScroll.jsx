import PropTypes from 'prop-types';
import { ScrollView } from 'react-native';
import { cachedQueryPropType } from '../constants/propTypes.constants.js';
import usePageScrollProps from '../hooks/usePageScrollProps.jsx';

const PageScroll = ({ endsAt, query, ...scrollViewProps }) => {
  const pageScrollProps = usePageScrollProps({ endsAt, query });
  return <ScrollView {...pageScrollProps} {...scrollViewProps} />;
};

PageScroll.propTypes = {
  endsAt: PropTypes.oneOf(['tabBar', 'pinnedBar', 'screenEdge']),
  query: cachedQueryPropType,
};

export default PageScroll;
