import PropTypes from 'prop-types';
import { cachedQueryPropType } from '../constants/propTypes.constants.js';
import SkeletonCards from './SkeletonCards.jsx';
import StateCard from './StateCard.jsx';

/**
 * Renders `children(data)` once `query` has data. Until then it shows the skeleton, or the state
 * with Retry when there is no cached copy. `subject` completes "Connect to load …".
 */
const ContentGate = ({ query, subject, illustration, skeletonLayout, emptyState, children }) => {
  if (query.isLoading) return <SkeletonCards layout={skeletonLayout} />;

  const retry = {
    label: 'Retry',
    icon: 'refresh',
    isBusy: query.isRefreshing,
    onPress: query.refresh,
  };
  if (query.data === undefined) {
    const isOffline = query.failure === 'offline';
    return (
      <StateCard
        illustration={illustration}
        title={isOffline ? "You're offline" : `Couldn't load ${subject}`}
        message={
          isOffline
            ? `Connect once to load ${subject}. This phone then keeps a copy for when there's no signal.`
            : "The club isn't answering just now. Check your connection and try again."
        }
        action={retry}
      />
    );
  }
  if (emptyState) {
    return (
      <StateCard
        illustration={illustration}
        action={query.failure ? retry : undefined}
        {...emptyState}
      />
    );
  }
  return children(query.data);
};

ContentGate.propTypes = {
  query: cachedQueryPropType.isRequired,
  subject: PropTypes.string.isRequired,
  illustration: PropTypes.string,
  skeletonLayout: PropTypes.string,
  /** StateCard props when there is nothing to list; otherwise false. */
  emptyState: PropTypes.oneOfType([PropTypes.object, PropTypes.bool]),
  children: PropTypes.func,
};

export default ContentGate;
