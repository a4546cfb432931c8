// In order of precedence: "Burn bunker" is a bunker.
const KEYWORDS_BY_KIND = {
  bunker: /\b(bunkers?|sand|traps?)\b/i,
  stream: /\b(burn|stream|ditch|creek|brook|beck|river)\b/i,
  water: /\b(water|pond|lake|loch|lagoon|pool|marsh)\b/i,
  sea: /\b(sea|ocean|beach|shore)\b/i,
  trees: /\b(trees?|gorse|whins?|bush(es)?|woods?|copse|pines?|oaks?)\b/i,
};

/** A hazard has only a name, so its `kind` comes from a `keyword` in that name. */
export function classifyHazard(name) {
  for (const [kind, pattern] of Object.entries(KEYWORDS_BY_KIND)) {
    const match = pattern.exec(name);
    if (match) return { kind, keyword: match[0] };
  }
  return { kind: 'other', keyword: null };
}
