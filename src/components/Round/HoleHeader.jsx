import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.constants.js';
import { formatLength } from '../../helpers/length.helper.js';
import { joinDetails } from '../../helpers/text.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import usePreferences from '../../hooks/usePreferences.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/round/holeHeader.styles.js';
import AppText from '../AppText.jsx';
import DistanceStrip from '../Course/DistanceStrip.jsx';

const FULL_HEADER_MIN_HEIGHT = 844;
// The largest scale at which par, stroke index and length share a line on the narrowest phone.
const FIGURES_MAX_SCALE = 1.5;

const HoleHeader = ({ roundId, teeName, number, par, strokeIndex, yards }) => {
  const navigation = useNavigation();
  const { distanceUnit } = usePreferences();
  const isCompact = useLayoutSize().height < FULL_HEADER_MIN_HEIGHT;
  const length = yards && formatLength(yards, distanceUnit);
  const openGuide = () =>
    navigation.navigate(ROUTES.HOLE_GUIDE, { holeNumber: number, roundId, teeName });
  return (
    <View style={styles.header}>
      <View style={[layoutStyles.wrappingRow, layoutStyles.spread, styles.titleRow]}>
        <AppText role="heading" variant={isCompact ? 'titleSmall' : 'title'} color="onAccent">
          {`Hole ${number}`}
        </AppText>
        <AppText
          variant="bodyStrong"
          color="onAccent"
          maxFontSizeMultiplier={FIGURES_MAX_SCALE}
          style={layoutStyles.shrink}
        >
          {joinDetails([`Par ${par}`, `SI ${strokeIndex}`, length])}
        </AppText>
      </View>
      <DistanceStrip holeNumber={number} isCompact={isCompact} onOpenGuide={openGuide} />
    </View>
  );
};

HoleHeader.propTypes = {
  roundId: PropTypes.string.isRequired,
  teeName: PropTypes.string.isRequired,
  number: PropTypes.number.isRequired,
  par: PropTypes.number.isRequired,
  strokeIndex: PropTypes.number.isRequired,
  yards: PropTypes.number,
};

export default memo(HoleHeader);
