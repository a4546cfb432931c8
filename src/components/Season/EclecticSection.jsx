import PropTypes from 'prop-types';
import { View } from 'react-native';
import { HOLES_PER_NINE } from '../../golf/index.js';
import { describeToPar, formatSampleSize, NO_FIGURE } from '../../helpers/seasonText.helper.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/season/seasonStats.styles.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import ScoreMark from '../Round/ScoreMark.jsx';
import SectionHeading from '../SectionHeading.jsx';
import LeadFigure from './LeadFigure.jsx';

const MARK_SIZES = { regular: 26, largeText: 42 };

const EclecticSection = ({ eclectic }) => {
  const { isLargeText } = useLayoutSize();
  const { holes, total } = eclectic;
  const markSize = isLargeText ? MARK_SIZES.largeText : MARK_SIZES.regular;

  const renderHole = ({ number, strokes, par }) => (
    <View
      key={number}
      accessible
      role="group"
      aria-label={`Best on hole ${number}: ${strokes ?? 'no score'}`}
      style={[styles.eclecticHole, isLargeText && styles.wideEclecticHole]}
    >
      <AppText variant="caption" color="inkMuted">
        {number}
      </AppText>
      {strokes ? (
        <ScoreMark strokes={strokes} par={par} size={markSize} />
      ) : (
        <AppText color="inkMuted">{NO_FIGURE}</AppText>
      )}
    </View>
  );

  return (
    <>
      <SectionHeading title="Eclectic" detail={formatSampleSize(eclectic)} />
      <Card style={layoutStyles.stack}>
        {total && <LeadFigure value={String(total.gross)} caption={describeToPar(total.toPar)} />}
        <View style={styles.eclecticNine}>{holes.slice(0, HOLES_PER_NINE).map(renderHole)}</View>
        <View style={layoutStyles.topDivider} />
        <View style={styles.eclecticNine}>{holes.slice(HOLES_PER_NINE).map(renderHole)}</View>
        <AppText variant="caption" color="inkMuted">
          Your lowest score on each hole this season, as one card.
        </AppText>
      </Card>
    </>
  );
};

EclecticSection.propTypes = { eclectic: PropTypes.object.isRequired };

export default EclecticSection;
