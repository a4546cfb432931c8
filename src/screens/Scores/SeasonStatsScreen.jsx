import { useRoute } from '@react-navigation/native';
import Footnote from '../../components/Footnote.jsx';
import Page from '../../components/Page.jsx';
import PageScroll from '../../components/PageScroll.jsx';
import BestsSection from '../../components/Season/BestsSection.jsx';
import ComparisonSection from '../../components/Season/ComparisonSection.jsx';
import EclecticSection from '../../components/Season/EclecticSection.jsx';
import FormSection from '../../components/Season/FormSection.jsx';
import HolesSection from '../../components/Season/HolesSection.jsx';
import MatchRecordSection from '../../components/Season/MatchRecordSection.jsx';
import NinesSection from '../../components/Season/NinesSection.jsx';
import ParSection from '../../components/Season/ParSection.jsx';
import PendingSection from '../../components/Season/PendingSection.jsx';
import RoundsGate from '../../components/Season/RoundsGate.jsx';
import ScoringSection from '../../components/Season/ScoringSection.jsx';
import TopBar from '../../components/TopBar.jsx';
import { formatCount } from '../../helpers/text.helper.js';
import useSeasonStats from '../../hooks/season/useSeasonStats.js';

const SeasonStatsScreen = () => {
  const { year, previousYear, stats, ...status } = useSeasonStats(useRoute().params.year);
  return (
    <Page>
      <TopBar title="Statistics" subtitle={`Season ${year}`} />
      <PageScroll>
        <RoundsGate status={status}>
          {stats.form && <FormSection form={stats.form} />}
          {stats.summary.bestPoints && <BestsSection summary={stats.summary} />}
          {stats.comparison && (
            <ComparisonSection
              comparison={stats.comparison}
              year={year}
              previousYear={previousYear}
            />
          )}
          {stats.distribution && <ScoringSection distribution={stats.distribution} />}
          {stats.parAverages && <ParSection parAverages={stats.parAverages} />}
          {stats.nines && <NinesSection nines={stats.nines} />}
          {stats.holeAverages && <HolesSection holeAverages={stats.holeAverages} />}
          {stats.eclectic && <EclecticSection eclectic={stats.eclectic} />}
          {stats.awayRoundCount > 0 && (
            <Footnote>
              Hole by hole and the eclectic leave out {formatCount(stats.awayRoundCount, 'round')}{' '}
              played at another club.
            </Footnote>
          )}
          {stats.matchRecord && <MatchRecordSection matchRecord={stats.matchRecord} />}
          <PendingSection stats={stats} />
          <Footnote>
            These are your own scores in finished rounds. A complete round is 18 holes with no
            pick-up.
          </Footnote>
        </RoundsGate>
      </PageScroll>
    </Page>
  );
};

export default SeasonStatsScreen;
