import { measureYards, METRES_PER_YARD } from '../../../common/geometry.js';

const OFF_COURSE_YARDS = 1000;
// A larger error is more than two clubs.
const MAX_ERROR_YARDS = 30;

const STATUS_BY_ACCESS = {
  undetermined: 'asking',
  denied: 'denied',
  switchedOff: 'switchedOff',
  approximate: 'approximate',
  unavailable: 'unavailable',
};

export const isHoleMapped = (hole) => Boolean(hole?.tee && hole.green);

export const getTodaysPin = (hole, now) =>
  hole?.pin && now < Date.parse(hole.pin.expiresAt) ? hole.pin : null;

export const getErrorYards = (fix) => (fix.accuracyMetres ?? 0) / METRES_PER_YARD;

/** 'live' when distances from `fix` to the hole's green can be shown; otherwise the reason. */
export function getDistanceStatus(hole, { access, fix, isSignalLost }) {
  if (!hole?.green) return 'unmapped';
  if (STATUS_BY_ACCESS[access]) return STATUS_BY_ACCESS[access];
  if (!fix) return isSignalLost ? 'signalLost' : 'searching';

  const centreYards = Math.round(measureYards(fix, hole.green.centre));
  const errorYards = getErrorYards(fix);
  if (errorYards > MAX_ERROR_YARDS)
    return centreYards - errorYards > OFF_COURSE_YARDS ? 'offCourse' : 'weakSignal';
  return centreYards > OFF_COURSE_YARDS ? 'offCourse' : 'live';
}

export const measureGreen = (position, green, pin) => ({
  front: measureYards(position, green.front),
  centre: measureYards(position, green.centre),
  back: measureYards(position, green.back),
  pin: pin && measureYards(position, pin),
});
