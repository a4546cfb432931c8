import PropTypes from 'prop-types';
import { View } from 'react-native';
import { MAX_FIGURE_SCALE } from '../../constants/round.constants.js';
import { SIDES } from '../../golf/index.js';
import { SIDE_TEXT_COLORS, styles } from '../../styles/round/side.styles.js';
import AppText from '../AppText.jsx';

const SideBadge = ({ side }) => (
  <View accessible role="img" aria-label={`Side ${side}`} style={[styles.badge, styles[side]]}>
    <AppText
      variant="captionStrong"
      color={SIDE_TEXT_COLORS[side]}
      maxFontSizeMultiplier={MAX_FIGURE_SCALE}
    >
      {side}
    </AppText>
  </View>
);

SideBadge.propTypes = { side: PropTypes.oneOf(SIDES).isRequired };

export default SideBadge;
