import PropTypes from 'prop-types';
import { roundPropType } from '../../constants/round.constants.js';
import { getAllowancePercent } from '../../golf/index.js';
import Card from '../Card.jsx';
import SectionHeading from '../SectionHeading.jsx';
import SwitchRow from '../SwitchRow.jsx';

/** Offered only when the club has rated every tee in play for these holes. */
const SetupCourseRating = ({ round, dispatch }) => {
  if (round.tees.some((tee) => tee.rating === null)) return null;
  const allowance = getAllowancePercent(round.format, round.players.length);
  return (
    <>
      <SectionHeading title="Handicaps" variant="label" />
      <Card padding="horizontal">
        <SwitchRow
          title="Course-rated handicaps"
          caption={`From slope and course rating, at ${allowance}%`}
          value={round.options.isCourseRated}
          onChange={(isCourseRated) => dispatch({ type: 'setOptions', changes: { isCourseRated } })}
        />
      </Card>
    </>
  );
};

SetupCourseRating.propTypes = {
  round: roundPropType.isRequired,
  dispatch: PropTypes.func.isRequired,
};

export default SetupCourseRating;
