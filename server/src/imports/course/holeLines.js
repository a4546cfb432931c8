import { HOLE_COUNT } from '../../../../common/limits.js';
import { formatList, ImportError, quoteText } from '../report.js';
import { findMappedRole } from '../sheet/columns.js';
import { containsPoint } from './plane.js';
import { selectShapes } from './shapes.js';

// "7", "Hole 7", "7th" or "7 - Long Tom", but not "Par 3 Practice".
const NUMBERED_NAME = /^(?:hole ?|no\.? ?|#)?(\d+)(?:st|nd|rd|th)?(?:$|\W)/i;

const isHoleNumber = (number) => Number.isInteger(number) && number >= 1 && number <= HOLE_COUNT;

function readTaggedNumber({ readTag }) {
  const match = readTag('ref').match(/^\D*(\d+)\D*$/) ?? readTag('name').match(NUMBERED_NAME);
  return match ? Number(match[1]) : null;
}

function parseMappedNumber(text) {
  if (text.toLowerCase() === 'ignore') return null;
  if (isHoleNumber(Number(text))) return Number(text);
  throw new ImportError(
    `${quoteText(text)} is not a hole. Use a number from 1 to ${HOLE_COUNT}, or ignore.`,
  );
}

/**
 * Returns each hole's line, from tee to green: `{ id, readTag, path, isReversed, taggedNumber,
 * number, isMapped }`. `number` is the editor's, else the tagged one if it is from 1 to 18.
 */
export function readHoleLines(shapes, mapping, report) {
  const greens = selectShapes(shapes, 'green');
  const isOnGreen = (point) => greens.some((green) => containsPoint(green, point));
  const holeShapes = selectShapes(shapes, 'hole');

  const areaIds = holeShapes.filter(({ isArea }) => isArea).map(({ id }) => id);
  if (areaIds.length > 0) {
    report.addWarning(
      `Left out for being an area and not a line from tee to green: ${formatList(areaIds)}.`,
    );
  }
  for (const entry of mapping) {
    if (!holeShapes.some(({ id }) => findMappedRole([entry], id))) {
      report.addError(`The file has no hole line ${quoteText(entry[0])}.`);
    }
  }

  return holeShapes
    .filter(({ isArea }) => !isArea)
    .map((shape) => {
      const [path] = shape.paths;
      const isReversed = isOnGreen(path[0]) && !isOnGreen(path.at(-1));
      const taggedNumber = readTaggedNumber(shape);
      const mappedText = findMappedRole(mapping, shape.id);
      const number = mappedText ? parseMappedNumber(mappedText) : taggedNumber;
      return {
        id: shape.id,
        readTag: shape.readTag,
        path: isReversed ? path.toReversed() : path,
        isReversed,
        taggedNumber,
        number: isHoleNumber(number) ? number : null,
        isMapped: Boolean(mappedText),
      };
    });
}
