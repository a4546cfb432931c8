/** A natural key that ignores letter case and surrounding spaces. */
export const buildNaturalKey = (...parts) =>
  JSON.stringify(
    parts.map((part) => (typeof part === 'string' ? part.trim().toLowerCase() : part)),
  );

/**
 * For each of `inputs`, the stored record with its id, else with its natural key, else undefined.
 * A stored record matches once, so inputs that share a natural key remain separate records.
 */
export function matchRecords(inputs, storedRecords, getNaturalKey) {
  const inputIds = new Set(inputs.map((input) => input.id));
  const storedById = new Map(storedRecords.map((stored) => [stored.id, stored]));
  const unmatchedByKey = new Map();
  for (const stored of storedRecords.filter(({ id }) => !inputIds.has(id))) {
    const key = getNaturalKey(stored);
    if (!unmatchedByKey.has(key)) unmatchedByKey.set(key, []);
    unmatchedByKey.get(key).push(stored);
  }
  return inputs.map(
    (input) => storedById.get(input.id) ?? unmatchedByKey.get(getNaturalKey(input))?.shift(),
  );
}
