import PropTypes from 'prop-types';
import {
  roundPropType,
  setupPropType,
  setupSourcesPropType,
} from '../../constants/round.constants.js';
import { MAX_PLAYER_COUNT, scoreStoredRound } from '../../golf/index.js';
import ActionButton from '../ActionButton.jsx';
import AppText from '../AppText.jsx';
import RowCard from '../RowCard.jsx';
import SectionHeading from '../SectionHeading.jsx';
import SetupPlayerRow from './SetupPlayerRow.jsx';
import SuggestedPlayers from './SuggestedPlayers.jsx';

const SetupPlayers = ({ setup, round, sources, dispatch, onEditPlayer }) => {
  const { players: cards } = scoreStoredRound(round);
  const isFull = cards.length >= MAX_PLAYER_COUNT;
  return (
    <>
      <SectionHeading
        title={`Players · ${cards.length} of ${MAX_PLAYER_COUNT}`}
        detail={setup.format === 'match' ? 'Side A or B' : undefined}
        variant="label"
      />
      <RowCard>
        {cards.map((card, index) => (
          <SetupPlayerRow
            key={card.id}
            card={card}
            groupTee={setup.tee}
            onEdit={() => onEditPlayer(index)}
            onChangeSide={(side) => dispatch({ type: 'setSide', index, side })}
          />
        ))}
      </RowCard>
      {!isFull && <SuggestedPlayers setup={setup} sources={sources} dispatch={dispatch} />}
      <ActionButton
        label="Add player"
        icon="account-plus-outline"
        mode="secondary"
        disabled={isFull}
        onPress={() => onEditPlayer(cards.length)}
      />
      {isFull && (
        <AppText variant="caption" color="inkSecondary" align="center">
          A card holds up to four players. Tap a name to edit.
        </AppText>
      )}
    </>
  );
};

SetupPlayers.propTypes = {
  setup: setupPropType.isRequired,
  round: roundPropType.isRequired,
  sources: setupSourcesPropType.isRequired,
  dispatch: PropTypes.func.isRequired,
  onEditPlayer: PropTypes.func.isRequired,
};

export default SetupPlayers;
