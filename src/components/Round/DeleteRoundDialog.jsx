import PropTypes from 'prop-types';
import { roundPropType } from '../../constants/round.constants.js';
import { formatRoundDate } from '../../helpers/roundText.helper.js';
import ConfirmDialog from '../ConfirmDialog.jsx';

const DeleteRoundDialog = ({ round, isBusy, onConfirm, onDismiss }) => (
  <ConfirmDialog
    title="Delete this round?"
    message={`The round of ${formatRoundDate(round.date, 'D MMMM YYYY')} will be removed from this phone, with its players and scores. This can't be undone.`}
    confirmLabel="Delete round"
    dismissLabel="Keep round"
    isBusy={isBusy}
    onConfirm={onConfirm}
    onDismiss={onDismiss}
  />
);

DeleteRoundDialog.propTypes = {
  round: roundPropType.isRequired,
  isBusy: PropTypes.bool,
  onConfirm: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};

export default DeleteRoundDialog;
