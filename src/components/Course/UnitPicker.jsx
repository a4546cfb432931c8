import usePreferences from '../../hooks/usePreferences.js';
import SegmentedControl from '../SegmentedControl.jsx';

const UNIT_OPTIONS = [
  { value: 'yards', label: 'Yards' },
  { value: 'metres', label: 'Metres' },
];

const UnitPicker = () => {
  const { distanceUnit, savePreferences } = usePreferences();
  return (
    <SegmentedControl
      label="Distances in"
      options={UNIT_OPTIONS}
      value={distanceUnit}
      onChange={(unit) => savePreferences({ distanceUnit: unit })}
    />
  );
};

export default UnitPicker;
