/** The fields of `record` whose values differ from those of `reference`. */
export const omitEqualFields = (record, reference) =>
  Object.fromEntries(Object.entries(record).filter(([field, value]) => value !== reference[field]));
