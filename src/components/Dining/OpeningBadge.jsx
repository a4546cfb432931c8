import PropTypes from 'prop-types';
import Badge from '../Badge.jsx';

const OpeningBadge = ({ status }) =>
  status && <Badge label={status.label} tone={status.isOpen ? 'accent' : 'neutral'} />;

OpeningBadge.propTypes = {
  status: PropTypes.shape({ isOpen: PropTypes.bool, label: PropTypes.string }),
};

export default OpeningBadge;
