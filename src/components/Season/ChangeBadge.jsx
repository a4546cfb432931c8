import PropTypes from 'prop-types';
import { changePropType } from '../../constants/season.constants.js';
import { formatAverage } from '../../helpers/seasonText.helper.js';
import Badge from '../Badge.jsx';

/** Says "better" or "worse", because an arrow means opposite things for gross and points. */
const ChangeBadge = ({ change, formatSize = formatAverage }) => {
  if (change.size === 0) return <Badge label="No change" tone="neutral" />;
  return (
    <Badge
      label={`${formatSize(change.size)} ${change.isImprovement ? 'better' : 'worse'}`}
      tone={change.isImprovement ? 'accent' : 'sand'}
    />
  );
};

ChangeBadge.propTypes = { change: changePropType.isRequired, formatSize: PropTypes.func };

export default ChangeBadge;
