import useClub from '../useClub.js';

const useFrameDetails = () => {
  const { club, wallClock } = useClub();
  return { clubName: club?.name, dateText: wallClock.format('D MMMM YYYY'), score: null };
};

export default useFrameDetails;
