import PropTypes from 'prop-types';
import { roundPropType } from '../../constants/round.constants.js';
import { listHoleNumbers, scoreStoredRound } from '../../golf/index.js';
import {
  describeHoleScore,
  describePartialTotals,
  describeRunningTotals,
} from '../../helpers/holeScoreText.helper.js';
import { getShortName } from '../../helpers/playerNames.helper.js';
import PlayerScoreCard from './PlayerScoreCard.jsx';

/** A card for each player on the current hole. The first without a score is outlined. */
const HoleScores = ({ round, onChange, onOpenDialog }) => {
  const { players } = scoreStoredRound(round);
  const holeIndex = listHoleNumbers(round).indexOf(round.currentHole);
  const nextCard = players.find((card) => !card.holes[holeIndex].isPlayed);
  return players.map((card) => {
    const hole = card.holes[holeIndex];
    return (
      <PlayerScoreCard
        key={card.id}
        playerId={card.id}
        name={card.name}
        shortName={getShortName(round, card.id)}
        side={card.side}
        hole={hole.number}
        par={hole.par}
        strokes={hole.strokes}
        isPlayed={hole.isPlayed}
        strokesReceived={hole.matchStrokes}
        totals={describeRunningTotals(card)}
        progress={describePartialTotals(card, holeIndex)}
        isNext={card === nextCard}
        onChange={onChange}
        onOpenDialog={onOpenDialog}
        {...describeHoleScore(hole, round.options)}
      />
    );
  });
};

HoleScores.propTypes = {
  round: roundPropType.isRequired,
  onChange: PropTypes.func.isRequired,
  onOpenDialog: PropTypes.func.isRequired,
};

export default HoleScores;
