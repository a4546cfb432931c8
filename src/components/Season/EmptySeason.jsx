import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { ROUTES } from '../../constants/routes.constants.js';
import DetailRow from '../DetailRow.jsx';
import RowCard from '../RowCard.jsx';
import StateCard from '../StateCard.jsx';

const EmptySeason = ({ earlierYear, onSelectYear }) => {
  const navigation = useNavigation();
  return (
    <>
      <StateCard
        illustration="bag"
        title="No rounds yet — start one from Course"
        message="Each card you finish adds to your average, your form and your best round."
        action={{
          label: 'Go to Course',
          icon: 'flag-variant-outline',
          onPress: () => navigation.navigate(ROUTES.COURSE),
        }}
      />
      <RowCard>
        {earlierYear !== null && (
          <DetailRow
            icon="history"
            title={`See season ${earlierYear}`}
            caption="Your rounds and statistics are still here"
            onPress={() => onSelectYear(earlierYear)}
          />
        )}
        <DetailRow
          icon="backup-restore"
          title="Restore from a backup"
          caption="Bring your rounds from another phone"
          onPress={() => navigation.navigate(ROUTES.BACKUP)}
        />
      </RowCard>
    </>
  );
};

EmptySeason.propTypes = { earlierYear: PropTypes.number, onSelectYear: PropTypes.func.isRequired };

export default EmptySeason;
