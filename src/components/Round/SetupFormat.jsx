import PropTypes from 'prop-types';
import { roundPropType } from '../../constants/round.constants.js';
import { FORMAT_NAMES, FORMATS } from '../../golf/index.js';
import Card from '../Card.jsx';
import DetailRow from '../DetailRow.jsx';
import SectionHeading from '../SectionHeading.jsx';
import SegmentedControl from '../SegmentedControl.jsx';
import SwitchRow from '../SwitchRow.jsx';

const FORMAT_OPTIONS = FORMATS.map((value) => ({ value, label: FORMAT_NAMES[value] }));
const OFF_LOWEST_TITLE = 'Strokes off the lowest handicap';

const SetupFormat = ({ round, dispatch }) => (
  <>
    <SectionHeading title="Format" variant="label" />
    <SegmentedControl
      label="Format"
      options={FORMAT_OPTIONS}
      value={round.format}
      onChange={(format) => dispatch({ type: 'setFields', changes: { format } })}
    />
    {round.format === 'match' && (
      <Card padding="horizontal">
        {round.options.isCourseRated ? (
          <DetailRow title={OFF_LOWEST_TITLE} caption="Always on with course-rated handicaps" />
        ) : (
          <SwitchRow
            title={OFF_LOWEST_TITLE}
            caption="The others get the difference in shots"
            value={round.options.isOffLowest}
            onChange={(isOffLowest) => dispatch({ type: 'setOptions', changes: { isOffLowest } })}
          />
        )}
      </Card>
    )}
  </>
);

SetupFormat.propTypes = { round: roundPropType.isRequired, dispatch: PropTypes.func.isRequired };

export default SetupFormat;
