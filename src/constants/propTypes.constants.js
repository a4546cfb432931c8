import PropTypes from 'prop-types';

export const stylePropType = PropTypes.oneOfType([
  PropTypes.object,
  PropTypes.array,
  PropTypes.bool,
]);

/** The result of useCachedQuery or useClubContent. */
export const cachedQueryPropType = PropTypes.shape({
  data: PropTypes.any,
  updatedAt: PropTypes.number,
  isLoading: PropTypes.bool.isRequired,
  isRefreshing: PropTypes.bool.isRequired,
  failure: PropTypes.oneOf(['offline', 'unavailable', 'notSaved']),
  refresh: PropTypes.func.isRequired,
});
