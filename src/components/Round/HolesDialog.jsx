import PropTypes from 'prop-types';
import { HOLE_SETS, listHoleNumbers } from '../../golf/index.js';
import ActionButton from '../ActionButton.jsx';
import AppDialog from '../AppDialog.jsx';
import SectionHeading from '../SectionHeading.jsx';
import SegmentedControl from '../SegmentedControl.jsx';
import NumberPad from './NumberPad.jsx';

const HOLE_SET_OPTIONS = Object.entries(HOLE_SETS).map(([value, { name }]) => ({
  value,
  label: name,
}));

const HolesDialog = ({ holeSet, startHole, dispatch, onDismiss }) => (
  <AppDialog title="Holes" onDismiss={onDismiss}>
    <SegmentedControl
      label="Holes to play"
      options={HOLE_SET_OPTIONS}
      value={holeSet}
      onChange={(value) => dispatch({ type: 'setHoleSet', holeSet: value })}
    />
    <SectionHeading title="Starting hole" variant="label" />
    <NumberPad
      label="Starting hole"
      numbers={listHoleNumbers({ holeSet })}
      value={startHole}
      onChange={(value) => dispatch({ type: 'setFields', changes: { startHole: value } })}
    />
    <ActionButton label="Done" onPress={onDismiss} />
  </AppDialog>
);

HolesDialog.propTypes = {
  holeSet: PropTypes.string.isRequired,
  startHole: PropTypes.number.isRequired,
  dispatch: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};

export default HolesDialog;
