import useClubContent from '../../hooks/useClubContent.js';
import AppText from '../AppText.jsx';

/** The attribution that the licence of the club's map data requires, if any. */
const MapCredit = () => {
  const { data: club } = useClubContent('club');
  if (!club?.mapCredit) return null;
  return (
    <AppText variant="caption" color="inkMuted" align="center">
      {club.mapCredit}
    </AppText>
  );
};

export default MapCredit;
