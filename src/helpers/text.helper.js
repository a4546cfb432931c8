export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "1 place", "2 places". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

/** "Par 4 · SI 3", omitting falsy `details`. */
export const joinDetails = (details) => details.filter(Boolean).join(' · ');
