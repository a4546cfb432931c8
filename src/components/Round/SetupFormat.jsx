import PropTypes from 'prop-types';
import { roundPropType } from '../../constants/round.constants.js';
import { FORMAT_NAMES, FORMATS, getAllowancePercent } from '../../golf/index.js';
import RowCard from '../RowCard.jsx';
import SectionHeading from '../SectionHeading.jsx';
import SegmentedControl from '../SegmentedControl.jsx';
import SwitchRow from '../SwitchRow.jsx';

const FORMAT_OPTIONS = FORMATS.map((value) => ({ value, label: FORMAT_NAMES[value] }));

function describeCourseRating({ format, players }) {
  const text = `Slope and course rating, at ${getAllowancePercent(format, players.length)}%`;
  return format === 'match' ? `${text}, off the lowest handicap` : text;
}

/** The format, and the handicap options that apply to it and to the tees in play. */
const SetupFormat = ({ round, dispatch }) => {
  const { isCourseRated, isOffLowest } = round.options;
  const offersOffLowest = round.format === 'match' && !isCourseRated;
  const offersCourseRating = round.tees.every((tee) => tee.rating);
  const setOptions = (changes) => dispatch({ type: 'setOptions', changes });
  return (
    <>
      <SectionHeading title="Format" variant="label" />
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={round.format}
        onChange={(format) => dispatch({ type: 'setFields', changes: { format } })}
      />
      {(offersOffLowest || offersCourseRating) && (
        <RowCard>
          {offersCourseRating && (
            <SwitchRow
              title="Course-rated handicaps"
              caption={describeCourseRating(round)}
              value={isCourseRated}
              onChange={(value) => setOptions({ isCourseRated: value })}
            />
          )}
          {offersOffLowest && (
            <SwitchRow
              title="Strokes off the lowest handicap"
              caption="The others get the difference in shots"
              value={isOffLowest}
              onChange={(value) => setOptions({ isOffLowest: value })}
            />
          )}
        </RowCard>
      )}
    </>
  );
};

SetupFormat.propTypes = { round: roundPropType.isRequired, dispatch: PropTypes.func.isRequired };

export default SetupFormat;
