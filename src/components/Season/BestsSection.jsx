import { summaryPropType } from '../../constants/season.constants.js';
import { formatCardDate, formatSampleSize } from '../../helpers/seasonText.helper.js';
import useOpenSummary from '../../hooks/season/useOpenSummary.js';
import AppText from '../AppText.jsx';
import DetailRow from '../DetailRow.jsx';
import RowCard from '../RowCard.jsx';
import SectionHeading from '../SectionHeading.jsx';

const BestsSection = ({ summary }) => {
  const openSummary = useOpenSummary();
  const rows = [
    { title: 'Best gross', icon: 'trophy-outline', figure: summary.bestGross },
    { title: 'Best net', icon: 'medal-outline', figure: summary.bestNet },
    { title: 'Best points', icon: 'star-outline', figure: summary.bestPoints },
  ].filter(({ figure }) => figure !== null);

  return (
    <>
      <SectionHeading title="Season bests" detail="over 18 holes" />
      <RowCard>
        {rows.map(({ title, icon, figure }) => (
          <DetailRow
            key={title}
            icon={icon}
            title={title}
            caption={`${formatCardDate(figure.card, 'D MMM')} · ${formatSampleSize(figure)}`}
            onPress={() => openSummary(figure.card)}
          >
            <AppText variant="figureSmall" color="accent">
              {figure.value}
            </AppText>
          </DetailRow>
        ))}
      </RowCard>
    </>
  );
};

BestsSection.propTypes = { summary: summaryPropType.isRequired };

export default BestsSection;
