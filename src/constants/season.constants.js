import PropTypes from 'prop-types';

/** The result of toSeasonCard. */
export const seasonCardPropType = PropTypes.shape({
  round: PropTypes.object.isRequired,
  totals: PropTypes.object.isRequired,
  fullRound: PropTypes.object.isRequired,
});

/** An average, or a best with its `card`. */
export const figurePropType = PropTypes.shape({
  value: PropTypes.number.isRequired,
  roundCount: PropTypes.number.isRequired,
  card: seasonCardPropType,
});

export const changePropType = PropTypes.shape({
  size: PropTypes.number.isRequired,
  isImprovement: PropTypes.bool.isRequired,
});

/** The result of summariseSeason. */
export const summaryPropType = PropTypes.shape({
  roundCount: PropTypes.number.isRequired,
  averageGross: figurePropType,
  averagePoints: figurePropType,
  bestGross: figurePropType,
  bestNet: figurePropType,
  bestPoints: figurePropType,
});
