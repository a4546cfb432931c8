import PropTypes from 'prop-types';
import { setupPropType, setupSourcesPropType } from '../../constants/round.constants.js';
import { sumHoleFigures } from '../../golf/course/courseCard.js';
import { listHoleNumbers } from '../../golf/index.js';
import { formatTotals } from '../../helpers/holeText.helper.js';
import usePreferences from '../../hooks/usePreferences.js';
import SectionHeading from '../SectionHeading.jsx';
import TeePicker from '../TeePicker.jsx';

const SetupTees = ({ setup, sources, dispatch }) => {
  const { distanceUnit } = usePreferences();
  const holes = listHoleNumbers(setup).map((number) => sources.course.holes[number - 1]);
  return (
    <>
      <SectionHeading
        title="Tees"
        detail={formatTotals(sumHoleFigures(holes, setup.tee), distanceUnit)}
        variant="label"
      />
      <TeePicker
        teeNames={sources.teeNames}
        value={setup.tee}
        onChange={(tee) => dispatch({ type: 'setFields', changes: { tee } })}
      />
    </>
  );
};

SetupTees.propTypes = {
  setup: setupPropType.isRequired,
  sources: setupSourcesPropType.isRequired,
  dispatch: PropTypes.func.isRequired,
};

export default SetupTees;
