import { getTeeValue } from './scorecardRules.js';

const NO_TEE_VALUES = { length: null, par: null, strokeIndex: null };

/** One tee's length on `hole`, and its own par and stroke index. Each is null if it has none. */
export const readTeeValues = (hole, teeName) => ({
  length: getTeeValue(hole.lengthsByTee, teeName),
  par: getTeeValue(hole.parsByTee, teeName),
  strokeIndex: getTeeValue(hole.strokeIndexesByTee, teeName),
});

function setTeeValue(valuesByTee, teeName, value) {
  const entries = Object.entries({ ...valuesByTee, [teeName]: value });
  return Object.fromEntries(entries.filter(([, entryValue]) => entryValue !== null));
}

/** A copy of `hole` with that tee's values replaced. */
export const setTeeValues = (hole, teeName, { length, par, strokeIndex }) => ({
  ...hole,
  lengthsByTee: setTeeValue(hole.lengthsByTee, teeName, length),
  parsByTee: setTeeValue(hole.parsByTee, teeName, par),
  strokeIndexesByTee: setTeeValue(hole.strokeIndexesByTee, teeName, strokeIndex),
});

export const removeTee = (hole, teeName) => setTeeValues(hole, teeName, NO_TEE_VALUES);
