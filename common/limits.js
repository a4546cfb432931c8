const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  jsonBodyBytes: 64 * 1024,
  noteLength: 500,
  spreadsheetBytes: 5 * MEGABYTE,
  spreadsheetRows: 5000,
  geoJsonBytes: 20 * MEGABYTE,
  imageBytes: 20 * MEGABYTE,
  imagePixels: 50_000_000,
  videoBytes: 500 * MEGABYTE,
};

export const HOLE_COUNT = 18;

/** A plus handicap is negative: +10.0 is -10. */
export const HANDICAP_INDEX_RANGE = { min: -10, max: 54 };

/** Widths in pixels at which the service renders an image: `GET /media/{file}?w={width}`. */
export const IMAGE_WIDTHS = [200, 400, 800, 1200, 1600];

export const SIGN_IN_CODE = { length: 6, lifetimeMinutes: 10, resendSeconds: 60 };
