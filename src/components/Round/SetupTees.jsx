import { roundPropType } from '../../constants/round.constants.js';
import { listRoundHoles, sumBy, sumPar } from '../../golf/index.js';
import { formatLength } from '../../helpers/length.helper.js';
import usePreferences from '../../hooks/usePreferences.js';
import SectionHeading from '../SectionHeading.jsx';
import TeePicker from '../TeePicker.jsx';

const SetupTees = ({ round, ...pickerProps }) => {
  const { distanceUnit } = usePreferences();
  const holes = listRoundHoles(round);
  const yards = sumBy(holes, (hole) => hole.yards ?? 0);
  return (
    <>
      <SectionHeading
        title="Tees"
        detail={`${formatLength(yards, distanceUnit)} · Par ${sumPar(holes)}`}
        variant="label"
      />
      <TeePicker {...pickerProps} />
    </>
  );
};

SetupTees.propTypes = { round: roundPropType.isRequired };

export default SetupTees;
