import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../../constants/routes.constants.js';

/** Returns a stable function that opens the Round Summary of a season card. */
const useOpenSummary = () => {
  const navigation = useNavigation();
  return useCallback(
    (card) => navigation.navigate(ROUTES.ROUND_SUMMARY, { roundId: card.round.id }),
    [navigation],
  );
};

export default useOpenSummary;
