import PropTypes from 'prop-types';

export const holePropType = PropTypes.shape({
  number: PropTypes.number.isRequired,
  name: PropTypes.string,
  par: PropTypes.number.isRequired,
  tee: PropTypes.object,
  green: PropTypes.object,
  hazards: PropTypes.array,
  flyoverUrl: PropTypes.string,
  flyoverPosterUrl: PropTypes.string,
});

export const tipPropType = PropTypes.shape({
  holeNumber: PropTypes.number,
  title: PropTypes.string.isRequired,
  body: PropTypes.string.isRequired,
  author: PropTypes.string,
  authorRole: PropTypes.string,
});

export const pointPropType = PropTypes.shape({
  x: PropTypes.number.isRequired,
  y: PropTypes.number.isRequired,
});

export const unitPropType = PropTypes.oneOf(['yards', 'metres']);

export const positionPropType = PropTypes.shape({
  lat: PropTypes.number.isRequired,
  lng: PropTypes.number.isRequired,
});

/** The result of measureYardages. */
export const yardagesPropType = PropTypes.shape({
  origin: positionPropType.isRequired,
  isFromPlayer: PropTypes.bool.isRequired,
  originTeeName: PropTypes.string,
  hazards: PropTypes.arrayOf(positionPropType).isRequired,
  measurement: PropTypes.object,
});

export const tipFilterPropType = PropTypes.oneOfType([
  PropTypes.oneOf(['all', 'general']),
  PropTypes.number,
]);
