import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import useDeleteRound from '../round/useDeleteRound.js';

/** Deletion in two steps. `card` is the season card that awaits confirmation, or null. */
const useRoundDeletion = () => {
  const deleteRound = useDeleteRound();
  const [card, setCard] = useState(null);
  const { mutate, isPending } = useMutation({
    mutationFn: deleteRound,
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
