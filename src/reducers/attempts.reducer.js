// A delayed request can reach the service after a lookup has missed it, so one miss proves nothing.
const MAX_LOOKUP_MISSES = 4;

function countLookupMiss(attempt) {
  if (attempt.status !== 'unconfirmed') return attempt;
  const missCount = attempt.missCount + 1;
  const status = missCount < MAX_LOOKUP_MISSES ? 'unconfirmed' : 'notReceived';
  return { ...attempt, missCount, status };
}

const markUnconfirmed = (attempt) =>
  attempt.status === 'sending' ? { ...attempt, status: 'unconfirmed' } : attempt;

export const findAttempt = (attempts, eventId) =>
  attempts.find((attempt) => attempt.eventId === eventId);

/**
 * The booking requests that have had no definite answer, at most one per event. An attempt's
 * `status` moves from `sending` to `unconfirmed` to `notReceived`; an answer removes it.
 */
export function attemptsReducer(attempts, action) {
  const isTarget = (attempt) => attempt.idempotencyKey === action.idempotencyKey;
  const updateTarget = (update) =>
    attempts.map((attempt) => (isTarget(attempt) ? update(attempt) : attempt));

  switch (action.type) {
    case 'loaded':
      return attempts.map(markUnconfirmed);
    case 'attemptStarted':
      return [
        ...attempts.filter(({ eventId }) => eventId !== action.request.eventId),
        { ...action.request, status: 'sending', missCount: 0 },
      ];
    case 'attemptUnanswered':
      return updateTarget(markUnconfirmed);
    case 'attemptLookupMissed':
      return updateTarget(countLookupMiss);
    case 'attemptRemoved':
      return attempts.filter((attempt) => !isTarget(attempt));
    default:
      throw new Error(`Unknown action.type: ${action.type}`);
  }
}
