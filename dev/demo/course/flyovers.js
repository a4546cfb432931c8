// One hole has no flyover, to show the guide without its player.
const HOLE_WITHOUT_FLYOVER = 16;

/** The flyover fields of a Hole record, as paths relative to dev/demo. */
export function getFlyoverPaths(holeNumber) {
  if (holeNumber === HOLE_WITHOUT_FLYOVER) return { flyoverUrl: null, flyoverPosterUrl: null };
  const basePath = `media/flyovers/hole-${String(holeNumber).padStart(2, '0')}`;
  return { flyoverUrl: `${basePath}.mp4`, flyoverPosterUrl: `${basePath}.jpg` };
}
