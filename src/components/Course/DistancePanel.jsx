import PropTypes from 'prop-types';
import { View } from 'react-native';
import { unitPropType } from '../../constants/coursePropTypes.constants.js';
import { styles } from '../../styles/course/distancePanel.styles.js';
import PanelFigure from './PanelFigure.jsx';
import PanelNotice from './PanelNotice.jsx';

/** Back above centre above front, as they lie on the map; or dashes and the reason for them. */
const DistancePanel = ({ status, yards, unit, onOpenSettings }) => {
  const isLive = status === 'live';
  const size = isLive ? 'medium' : 'inline';
  return (
    <View style={styles.panel}>
      <PanelFigure label="Back" yards={yards?.back} unit={unit} size={size} />
      <PanelFigure
        label="Centre"
        yards={yards?.centre}
        unit={unit}
        size={isLive ? 'large' : 'inline'}
        style={styles.centre}
      />
      <PanelFigure label="Front" yards={yards?.front} unit={unit} size={size} />
      {Number.isFinite(yards?.pin) && (
        <PanelFigure
          label="Pin"
          yards={yards.pin}
          unit={unit}
          size="inline"
          color="ink"
          style={styles.pin}
        />
      )}
      {!isLive && <PanelNotice status={status} onOpenSettings={onOpenSettings} />}
    </View>
  );
};

DistancePanel.propTypes = {
  status: PropTypes.string.isRequired,
  yards: PropTypes.objectOf(PropTypes.number),
  unit: unitPropType.isRequired,
  onOpenSettings: PropTypes.func.isRequired,
};

export default DistancePanel;
