const omitIfEqual = (instant, defaultInstant) =>
  instant.getTime() === defaultInstant.getTime() ? null : instant;

/**
 * A stored event with each cutoff that equals its default set to null. An edit that changes
 * `startsAt` then moves those cutoffs too, instead of closing booking on the old date.
 */
export const omitDefaultCutoffs = (event) => ({
  ...event,
  bookingCutoff: omitIfEqual(event.bookingCutoff, event.startsAt),
  cancelCutoff: omitIfEqual(event.cancelCutoff, event.bookingCutoff),
});
