import PropTypes from 'prop-types';
import { formatHoleOrdinal, joinWords } from '../../helpers/roundText.helper.js';
import { describeToPar, formatAverageToPar } from '../../helpers/seasonText.helper.js';
import { formatCount } from '../../helpers/text.helper.js';
import SectionHeading from '../SectionHeading.jsx';
import BarList from './BarList.jsx';
import StatTiles from './StatTiles.jsx';

const describeTile = (label, tiedHoles) => ({
  value: joinWords(tiedHoles.map((hole) => formatHoleOrdinal(hole.number))),
  label: tiedHoles.length === 1 ? label : `${label}s`,
  caption: describeToPar(tiedHoles[0].toPar),
});

function getBarColor(hole, { best, hardest }) {
  if (hardest.includes(hole)) return 'sandInk';
  return best.includes(hole) || hole.toPar < 0 ? 'accent' : 'sandStrong';
}

const HolesSection = ({ holeAverages }) => {
  const { holes, best, hardest } = holeAverages;
  const rows = holes.map((hole) => ({
    label: `Hole ${hole.number}`,
    amount: hole.toPar,
    value: formatAverageToPar(hole.toPar),
    caption: formatCount(hole.roundCount, 'round'),
    color: getBarColor(hole, holeAverages),
  }));
  const tiles = [
    best.length > 0 && describeTile('Best hole', best),
    hardest.length > 0 && describeTile('Hardest hole', hardest),
  ].filter(Boolean);
  return (
    <>
      <SectionHeading title="Hole by hole" detail="average to par, pick-ups left out" />
      {tiles.length > 0 && <StatTiles tiles={tiles} />}
      <BarList rows={rows} labelWidth={52} captionWidth={68} />
    </>
  );
};

HolesSection.propTypes = { holeAverages: PropTypes.object.isRequired };

export default HolesSection;
