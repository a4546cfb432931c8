import { roundPropType } from '../../constants/round.constants.js';
import { countScoreTypes, SCORE_TYPES, scoreStoredRound } from '../../golf/index.js';
import FigureStrip from './FigureStrip.jsx';

const LABELS = {
  birdie: { singular: 'Birdie', plural: 'Birdies' },
  par: { singular: 'Par', plural: 'Pars' },
  bogey: { singular: 'Bogey', plural: 'Bogeys' },
  double: { singular: 'Double+', plural: 'Doubles+' },
};

const OwnerScoreCounts = ({ round }) => {
  const card = scoreStoredRound(round).players.find((player) => player.isOwner);
  if (!card || card.holesPlayed === 0) return null;
  const counts = countScoreTypes(card.holes);
  const items = SCORE_TYPES.map((type) => ({
    key: type,
    figure: String(counts[type]),
    captions: [counts[type] === 1 ? LABELS[type].singular : LABELS[type].plural],
  }));
  return <FigureStrip title="Your card" items={items} />;
};

OwnerScoreCounts.propTypes = { round: roundPropType.isRequired };

export default OwnerScoreCounts;
