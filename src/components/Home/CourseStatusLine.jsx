import PropTypes from 'prop-types';
import { View } from 'react-native';
import { layoutStyles } from '../../styles/layout.styles.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';

const CONDITIONS = {
  open: { label: 'Course open', color: 'accent', icon: 'check-circle' },
  restricted: { label: 'Course restricted', color: 'sandInk', icon: 'alert' },
  closed: { label: 'Course closed', color: 'danger', icon: 'close-circle' },
};

const CourseStatusLine = ({ condition, note }) => {
  const { label, color, icon } = CONDITIONS[condition];
  return (
    <View style={layoutStyles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="small" color="inkSecondary" style={layoutStyles.fill}>
        <AppText variant="smallStrong" color={color}>
          {label}
        </AppText>
        {note ? ` · ${note}` : ''}
      </AppText>
    </View>
  );
};

CourseStatusLine.propTypes = {
  condition: PropTypes.oneOf(Object.keys(CONDITIONS)).isRequired,
  note: PropTypes.string,
};

export default CourseStatusLine;
