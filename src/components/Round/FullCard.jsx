import { roundPropType } from '../../constants/round.constants.js';
import { scoreStoredRound } from '../../golf/index.js';
import { getShortName } from '../../helpers/playerNames.helper.js';
import {
  describeOptions,
  describeProgress,
  formatPoints,
  formatTotal,
} from '../../helpers/roundText.helper.js';
import Footnote from '../Footnote.jsx';
import CardGrids from './CardGrids.jsx';
import FigureStrip from './FigureStrip.jsx';
import ScoreLegend from './ScoreLegend.jsx';

function listTotalCaptions(card) {
  if (card.holesPlayed === 0) return [];
  const net = `net ${formatTotal(card, 'net')}`;
  return [describeProgress(card), net, formatPoints(card.points)].filter(Boolean);
}

const FullCard = ({ round, ...gridProps }) => {
  const totals = scoreStoredRound(round).players.map((card) => ({
    key: card.id,
    label: getShortName(round, card.id),
    figure: formatTotal(card, 'gross'),
    captions: listTotalCaptions(card),
  }));
  const notes = [
    'Tap any score to change it. A dot is a shot received.',
    ...describeOptions(round),
  ];
  return (
    <>
      <CardGrids round={round} {...gridProps} />
      <FigureStrip title="Total" items={totals} />
      <ScoreLegend />
      <Footnote>{notes.join(' ')}</Footnote>
    </>
  );
};

FullCard.propTypes = { round: roundPropType.isRequired };

export default FullCard;
