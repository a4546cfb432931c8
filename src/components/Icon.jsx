import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import PropTypes from 'prop-types';
import { colors } from '../theme/index.js';

/** Decorative: the control or text beside it carries the meaning. */
const Icon = ({ name, size = 20, color = 'ink' }) => (
  <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />
);

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  color: PropTypes.oneOf(Object.keys(colors)),
};

export default Icon;
