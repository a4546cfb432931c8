import PropTypes from 'prop-types';

/** A restaurant as useRestaurants returns it. */
export const restaurantPropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  hoursText: PropTypes.string.isRequired,
  imageUrl: PropTypes.string,
  menuUpdatedAt: PropTypes.string.isRequired,
  fallbackPicture: PropTypes.string.isRequired,
  openingStatus: PropTypes.shape({ isOpen: PropTypes.bool, label: PropTypes.string }),
});
