import PropTypes from 'prop-types';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';
import DetailRow from './DetailRow.jsx';

/** The whole row toggles. The inner Pressable keeps a press on the switch from counting twice. */
const SwitchRow = ({ title, value, onChange, ...rowProps }) => (
  <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
    <DetailRow title={title} {...rowProps}>
      <Pressable accessible={false} tabIndex={-1}>
        {/* Switch does not map `aria-label` to the native label, as View and Text do. */}
        <Switch accessibilityLabel={title} value={value} onValueChange={onChange} />
      </Pressable>
    </DetailRow>
  </Pressable>
);

SwitchRow.propTypes = {
  title: PropTypes.string.isRequired,
  value: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default SwitchRow;
