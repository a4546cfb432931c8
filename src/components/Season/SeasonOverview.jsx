import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { ROUTES } from '../../constants/routes.constants.js';
import { seasonCardPropType, summaryPropType } from '../../constants/season.constants.js';
import { formatAverage, formatSampleSize, NO_FIGURE } from '../../helpers/seasonText.helper.js';
import DetailRow from '../DetailRow.jsx';
import RowCard from '../RowCard.jsx';
import BestRoundCard from './BestRoundCard.jsx';
import ChartCard from './ChartCard.jsx';
import StatTiles from './StatTiles.jsx';

const describeCountTile = ({ roundCount, averageGross }) => ({
  value: String(roundCount),
  label: roundCount === 1 ? 'Round' : 'Rounds',
  caption: `${averageGross?.roundCount ?? 0} complete`,
});

const describeAverageTile = (label, figure) => ({
  value: figure ? formatAverage(figure.value) : NO_FIGURE,
  label,
  caption: figure ? formatSampleSize(figure) : 'needs a full card',
});

const SeasonOverview = ({ year, cards, summary }) => {
  const navigation = useNavigation();
  return (
    <>
      <StatTiles
        tiles={[
          describeCountTile(summary),
          describeAverageTile('Average gross', summary.averageGross),
          describeAverageTile('Average points', summary.averagePoints),
        ]}
      />
      {summary.averagePoints && <ChartCard key={year} cards={cards} />}
      {summary.bestGross && <BestRoundCard best={summary.bestGross} />}
      <RowCard>
        <DetailRow
          icon="chart-timeline-variant"
          title="Statistics"
          caption="Form, hole by hole, eclectic and matches"
          onPress={() => navigation.navigate(ROUTES.SEASON_STATS, { year })}
        />
        <DetailRow
          icon="tray-arrow-up"
          title="Backup and export"
          caption="Your rounds are only on this phone"
          onPress={() => navigation.navigate(ROUTES.BACKUP)}
        />
      </RowCard>
    </>
  );
};

SeasonOverview.propTypes = {
  year: PropTypes.number.isRequired,
  cards: PropTypes.arrayOf(seasonCardPropType).isRequired,
  summary: summaryPropType.isRequired,
};

export default memo(SeasonOverview);
