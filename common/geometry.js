// Positions are { lat, lng } in degrees. Outlines are [lng, lat] pairs, as in GeoJSON.

const EARTH_RADIUS_METRES = 6_371_008.8;
export const METRES_PER_YARD = 0.9144;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Haversine distance between two positions. */
export function measureMetres(from, to) {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const latitudeScale = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const haversine = Math.min(1, latitudeTerm + latitudeScale * longitudeTerm);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}

export const measureYards = (from, to) => measureMetres(from, to) / METRES_PER_YARD;

/**
 * Equirectangular projection around `origin`, in metres: x east, y north.
 * Its error is under 0.1 m across one hole.
 */
export function createLocalProjection(origin) {
  const metresPerDegreeLat = toRadians(1) * EARTH_RADIUS_METRES;
  const metresPerDegreeLng = metresPerDegreeLat * Math.cos(toRadians(origin.lat));
  return {
    toPoint: ({ lat, lng }) => ({
      x: (lng - origin.lng) * metresPerDegreeLng,
      y: (lat - origin.lat) * metresPerDegreeLat,
    }),
    toPosition: ({ x, y }) => ({
      lat: origin.lat + y / metresPerDegreeLat,
      lng: origin.lng + x / metresPerDegreeLng,
    }),
  };
}
