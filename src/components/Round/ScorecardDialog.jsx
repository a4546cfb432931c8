import PropTypes from 'prop-types';
import { roundPropType } from '../../constants/round.constants.js';
import ConfirmDialog from '../ConfirmDialog.jsx';
import ConcedeDialog from './ConcedeDialog.jsx';
import EditPlayerDialog from './EditPlayerDialog.jsx';
import FinishReviewDialog from './FinishReviewDialog.jsx';
import RoundOptionsDialog from './RoundOptionsDialog.jsx';
import ScorePadDialog from './ScorePadDialog.jsx';

/** Whichever dialog `scorecard.dialog` names. */
const ScorecardDialog = ({ round, scorecard }) => {
  const { dialog, openDialog, closeDialog, changeScore } = scorecard;
  const { name, playerId, hole } = dialog;
  const commonProps = { round, onDismiss: closeDialog };

  function applyChange(action) {
    changeScore(action);
    closeDialog();
  }

  function savePlayer(changes) {
    scorecard.editPlayer(playerId, changes);
    closeDialog();
  }

  switch (name) {
    case 'score':
      return (
        <ScorePadDialog playerId={playerId} hole={hole} onChange={applyChange} {...commonProps} />
      );
    case 'concede':
      return <ConcedeDialog onChange={applyChange} {...commonProps} />;
    case 'options':
      return <RoundOptionsDialog onOpenDialog={openDialog} {...commonProps} />;
    case 'player':
      return <EditPlayerDialog playerId={playerId} onSave={savePlayer} {...commonProps} />;
    case 'review':
      return (
        <FinishReviewDialog
          onOpenHole={scorecard.openHole}
          onFinish={scorecard.finishRound}
          onAbandon={() => openDialog({ name: 'abandon' })}
          {...commonProps}
        />
      );
    case 'abandon':
      return (
        <ConfirmDialog
          title="Abandon this round?"
          message="Its players and scores will be deleted from this phone. This can't be undone."
          confirmLabel="Abandon round"
          dismissLabel="Keep playing"
          onConfirm={scorecard.deleteRound}
          onDismiss={closeDialog}
        />
      );
    default:
      throw new Error(`Unknown dialog name: ${name}`);
  }
};

ScorecardDialog.propTypes = {
  round: roundPropType.isRequired,
  /** The result of useScorecard. */
  scorecard: PropTypes.object.isRequired,
};

export default ScorecardDialog;
