import { useMutation } from '@tanstack/react-query';
import { formatCount } from '../../helpers/text.helper.js';
import { MAX_BACKUP_MEGABYTES, parseBackup } from '../../services/backup.schema.js';
import useRoundsStore from '../round/useRoundsStore.js';
import useCapabilities from '../useCapabilities.js';

const PROBLEM_MESSAGES = {
  empty: 'That file is empty. Download it again, or make a new backup.',
  wrongKind: "That file isn't a Marram backup. Look for one whose name starts with marram-rounds.",
  truncated: 'That backup is cut off or damaged. Download it again, or make a new one.',
  newer: 'That backup was made by a newer version of Marram. Update the app, then try again.',
  invalid: "That backup is damaged: a round in it can't be read. Make a new one.",
  tooLarge: `That file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be a Marram backup.`,
  unreadable: "That file couldn't be opened. Check that it's a Marram backup saved on this phone.",
  notSaved: "The rounds couldn't be saved. Free some space on this phone, then try again.",
};

const describeFailure = (problem) => ({
  title: 'Nothing was restored',
  message: PROBLEM_MESSAGES[problem],
});

const describeSuccess = ({ addedCount, skippedCount }) => ({
  title: addedCount > 0 ? `${formatCount(addedCount, 'round')} restored` : 'No new rounds to add',
  message:
    skippedCount > 0
      ? `${formatCount(skippedCount, 'round was', 'rounds were')} already on this phone.`
      : 'Your rounds are on the Scores tab.',
});

/** `outcome` is `{ title, message }` for the last file picked, or null. */
const useRestore = () => {
  const { files } = useCapabilities();
  const { addRounds } = useRoundsStore();

  async function pickAndRestore() {
    const { status, text } = await files
      .pickTextFile({ maxBytes: MAX_BACKUP_MEGABYTES * 1024 * 1024 })
      .catch(() => ({ status: 'unreadable' }));
    if (status === 'cancelled') return null;
    if (status !== 'picked') return describeFailure(status);

    const { rounds, problem } = parseBackup(text);
    if (problem) return describeFailure(problem);
    return addRounds(rounds).then(describeSuccess, () => describeFailure('notSaved'));
  }

  const { mutate, isPending, data, reset } = useMutation({ mutationFn: pickAndRestore });
  return {
    restoreBackup: () => mutate(),
    isRestoring: isPending,
    outcome: data ?? null,
    dismissOutcome: reset,
  };
};

export default useRestore;
