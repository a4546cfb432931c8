import PropTypes from 'prop-types';

/** The record that services/round.schema.js validates. New Round's preview has no id. */
export const roundPropType = PropTypes.shape({
  id: PropTypes.string,
  format: PropTypes.string.isRequired,
  currentHole: PropTypes.number.isRequired,
  players: PropTypes.arrayOf(PropTypes.object).isRequired,
});

/** The state of newRound.reducer.js. */
export const setupPropType = PropTypes.shape({
  date: PropTypes.string.isRequired,
  tee: PropTypes.string.isRequired,
  players: PropTypes.arrayOf(PropTypes.object).isRequired,
});

/** The `sources` of useRoundSetupSources. */
export const setupSourcesPropType = PropTypes.shape({
  course: PropTypes.object.isRequired,
  today: PropTypes.string.isRequired,
  teeNames: PropTypes.arrayOf(PropTypes.string).isRequired,
  owner: PropTypes.object.isRequired,
  history: PropTypes.object.isRequired,
});

/** The key to the marks on the card and the PDF. */
export const SCORE_LEGEND = [
  { toPar: -1, label: 'Birdie' },
  { toPar: 1, label: 'Bogey' },
  { toPar: 2, label: 'Double or more' },
];

/** Figures in a box grow with the text size up to this scale, and the box grows with them. */
export const MAX_FIGURE_SCALE = 1.5;

export const LEADERBOARD_COLUMNS = [
  { field: 'gross', label: 'Gross' },
  { field: 'net', label: 'Net' },
  { field: 'points', label: 'Pts' },
];
