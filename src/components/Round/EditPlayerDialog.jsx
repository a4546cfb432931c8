import PropTypes from 'prop-types';
import { roundPropType } from '../../constants/round.constants.js';
import { scoreStoredRound } from '../../golf/index.js';
import { roundReducer } from '../../reducers/round.reducer.js';
import PlayerDialog from './PlayerDialog.jsx';

/** Corrects a name or handicap index during the round. */
const EditPlayerDialog = ({ round, playerId, ...dialogProps }) => {
  const player = round.players.find(({ id }) => id === playerId);

  function previewCard({ handicapIndex }) {
    const action = { type: 'editPlayer', playerId, name: player.name, handicapIndex };
    return scoreStoredRound(roundReducer(round, action)).players.find(({ id }) => id === playerId);
  }

  return (
    <PlayerDialog
      title="Edit player"
      player={player}
      takenNames={round.players.filter((other) => other !== player).map(({ name }) => name)}
      previewCard={previewCard}
      {...dialogProps}
    />
  );
};

EditPlayerDialog.propTypes = {
  round: roundPropType.isRequired,
  playerId: PropTypes.string.isRequired,
};

export default EditPlayerDialog;
