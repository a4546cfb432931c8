const createRecord = () => ({ won: 0, halved: 0, lost: 0, roundCount: 0 });

function addOutcome(record, outcome) {
  record[outcome] += 1;
  record.roundCount += 1;
}

// Players have no identity across rounds, so "Ann  Lee" and "ann lee" are taken to be one person.
const getNameKey = (name) => name.trim().replace(/\s+/g, ' ').toLowerCase();

/**
 * Decided matches in all and by opponent, most played first. A four-ball counts once in `total`
 * and once against each of the two opponents.
 */
export function getMatchRecord(cards) {
  const matches = cards.map((card) => card.match).filter((match) => match?.outcome);
  if (matches.length === 0) return null;

  const total = createRecord();
  const recordsByName = new Map();
  for (const { outcome, opponentNames } of matches) {
    addOutcome(total, outcome);
    const namesByKey = new Map(opponentNames.map((name) => [getNameKey(name), name]));
    for (const [key, name] of namesByKey) {
      if (!recordsByName.has(key)) recordsByName.set(key, { name, ...createRecord() });
      addOutcome(recordsByName.get(key), outcome);
    }
  }
  const opponents = [...recordsByName.values()].sort(
    (first, second) =>
      second.roundCount - first.roundCount || first.name.localeCompare(second.name),
  );
  return { total, opponents };
}
