import PropTypes from 'prop-types';
import { View } from 'react-native';
import { seasonCardPropType } from '../../constants/season.constants.js';
import useChartSelection, { RECENT_ROUND_COUNT } from '../../hooks/season/useChartSelection.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/season/seasonChart.styles.js';
import { spacing } from '../../theme/index.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import SegmentedControl from '../SegmentedControl.jsx';
import ChartSelection from './ChartSelection.jsx';
import SeasonChart from './SeasonChart.jsx';

// The page gutter and the card padding, on both sides.
const HORIZONTAL_INSET = 4 * spacing.lg;

const LEGEND = [
  { label: 'Gross', swatchStyle: styles.grossSwatch },
  { label: 'Points', swatchStyle: styles.pointsSwatch },
];

const ChartCard = ({ cards }) => {
  const { width } = useLayoutSize();
  const { range, setRange, visibleCards, selectedIndex, selectIndex } = useChartSelection(cards);
  return (
    <Card style={styles.card}>
      <View style={[layoutStyles.wrappingRow, layoutStyles.spread]}>
        <AppText role="heading" variant="bodyStrong">
          Your form
        </AppText>
        <View style={layoutStyles.row}>
          {LEGEND.map(({ label, swatchStyle }) => (
            <View key={label} style={styles.legendItem}>
              <View style={swatchStyle} />
              <AppText variant="caption" color="inkSecondary">
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      {cards.length > RECENT_ROUND_COUNT && (
        <SegmentedControl
          label="Rounds in the chart"
          options={[
            { value: 'recent', label: `Last ${RECENT_ROUND_COUNT}` },
            { value: 'all', label: `All ${cards.length}` },
          ]}
          value={range}
          onChange={setRange}
        />
      )}
      <SeasonChart
        cards={visibleCards}
        width={width - HORIZONTAL_INSET}
        selectedIndex={selectedIndex}
        onSelect={selectIndex}
      />
      {selectedIndex === null ? (
        <AppText variant="caption" color="inkMuted">
          Tap the chart to see a round. Gross counts complete rounds only: 18 holes, no pick-up.
        </AppText>
      ) : (
        <ChartSelection cards={visibleCards} index={selectedIndex} onSelect={selectIndex} />
      )}
    </Card>
  );
};

ChartCard.propTypes = { cards: PropTypes.arrayOf(seasonCardPropType).isRequired };

export default ChartCard;
