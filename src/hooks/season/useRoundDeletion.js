import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import useRoundsStore from '../round/useRoundsStore.js';
import useToast from '../useToast.js';

/** Deletion in two steps. `card` is the season card that awaits confirmation, or null. */
const useRoundDeletion = () => {
  const { deleteRound } = useRoundsStore();
  const { showSuccess, showError } = useToast();
  const [card, setCard] = useState(null);
  const { mutate, isPending } = useMutation({
    mutationFn: (roundId) => deleteRound(roundId),
    onSuccess: () => showSuccess('Round deleted'),
    onError: () => showError("Couldn't delete the round. Try again."),
    onSettled: () => setCard(null),
  });
  return {
    card,
    isDeleting: isPending,
    requestDeletion: setCard,
    confirmDeletion: () => mutate(card.round.id),
    cancelDeletion: () => setCard(null),
  };
};

export default useRoundDeletion;
