import { convertYards, formatLength } from './length.helper.js';

const NO_DISTANCE = '—';

/** "152", or a dash when `yards` is missing. */
export const formatDistance = (yards, unit) =>
  Number.isFinite(yards) ? String(convertYards(yards, unit)) : NO_DISTANCE;

/** For a screen reader: "Centre 152 yd". */
export const describeDistance = (label, yards, unit) =>
  `${label} ${Number.isFinite(yards) ? formatLength(yards, unit) : 'distance unavailable'}`;

/** Where a result of measureYardages is measured from: "From the yellow tee". */
export function describeOrigin({ isFromPlayer, originTeeName }) {
  if (isFromPlayer) return 'From where you stand';
  return originTeeName ? `From the ${originTeeName} tee` : 'From the tee';
}
