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
