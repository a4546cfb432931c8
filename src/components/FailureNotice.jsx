import PropTypes from 'prop-types';
import useIsOnline from '../hooks/useIsOnline.js';
import Notice from './Notice.jsx';

/** Why a dialog's request cannot be sent, or why it failed. `failure` is useServiceAction's. */
const FailureNotice = ({ failure }) => {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Notice icon="cloud-off-outline" title="You're offline" message="Connect to do this." />;
  }
  return failure && <Notice tone="danger" icon="alert-circle-outline" {...failure} />;
};

FailureNotice.propTypes = {
  failure: PropTypes.shape({ title: PropTypes.string, message: PropTypes.string }),
};

export default FailureNotice;
