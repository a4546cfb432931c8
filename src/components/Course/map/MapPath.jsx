import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';

/** Each Path is a native view, so none is created for a feature that the hole lacks. */
const MapPath = (props) => (props.d ? <Path {...props} /> : null);

MapPath.propTypes = { d: PropTypes.string.isRequired };

export default MapPath;
