import PropTypes from 'prop-types';
import { setupPropType } from '../../constants/round.constants.js';
import { scoreStoredRound } from '../../golf/index.js';
import PlayerDialog from './PlayerDialog.jsx';

const NEW_PLAYER = { name: '', handicapIndex: null, tee: null, isOwner: false };

/** Edits the player at `index` of the setup, or adds one when `index` is past the last. */
const SetupPlayerDialog = ({ setup, index, teeNames, previewRound, dispatch, onDismiss }) => {
  const isNew = index >= setup.players.length;
  const player = isNew ? NEW_PLAYER : setup.players[index];
  const editTitle = player.isOwner ? 'Your details' : 'Edit player';

  function createSaveAction(values) {
    const changes = { ...values, tee: values.tee === setup.tee ? null : values.tee };
    if (isNew) return { type: 'addPlayer', player: { ...NEW_PLAYER, ...changes } };
    return { type: 'updatePlayer', index, changes };
  }

  function applyAction(action) {
    dispatch(action);
    onDismiss();
  }

  const canRemove = !isNew && setup.players.length > 1;
  return (
    <PlayerDialog
      title={isNew ? 'New player' : editTitle}
      player={{ ...player, tee: teeNames.includes(player.tee) ? player.tee : setup.tee }}
      takenNames={setup.players.filter((other) => other !== player).map(({ name }) => name)}
      teeNames={teeNames}
      previewCard={(values) =>
        scoreStoredRound(previewRound(createSaveAction(values))).players[index]
      }
      onSave={(values) => applyAction(createSaveAction(values))}
      onRemove={canRemove ? () => applyAction({ type: 'removePlayer', index }) : undefined}
      onDismiss={onDismiss}
    />
  );
};

SetupPlayerDialog.propTypes = {
  setup: setupPropType.isRequired,
  index: PropTypes.number.isRequired,
  teeNames: PropTypes.arrayOf(PropTypes.string).isRequired,
  previewRound: PropTypes.func.isRequired,
  dispatch: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};

export default SetupPlayerDialog;
