import PropTypes from 'prop-types';
import { formatCount } from '../../helpers/text.helper.js';
import Notice from '../Notice.jsx';
import SkeletonCards from '../SkeletonCards.jsx';
import StateCard from '../StateCard.jsx';

/** Renders `children` once the rounds have been read, and reports any that are unreadable. */
const RoundsGate = ({ status, children }) => {
  if (status.hasFailed) {
    return (
      <StateCard
        illustration="bag"
        title="Couldn't read your rounds"
        message="Nothing has been deleted. Try again, or restart the app."
        action={{ label: 'Retry', icon: 'refresh', onPress: status.retry }}
      />
    );
  }
  if (status.isLoading) return <SkeletonCards />;
  return (
    <>
      {status.unreadableCount > 0 && (
        <Notice
          icon="file-alert-outline"
          title={`${formatCount(status.unreadableCount, 'round')} can't be opened`}
          message="Left out here, but not deleted. Updating Marram may help."
        />
      )}
      {children}
    </>
  );
};

RoundsGate.propTypes = {
  status: PropTypes.shape({
    isLoading: PropTypes.bool.isRequired,
    hasFailed: PropTypes.bool.isRequired,
    unreadableCount: PropTypes.number.isRequired,
    retry: PropTypes.func.isRequired,
  }).isRequired,
  children: PropTypes.node,
};

export default RoundsGate;
