import { HOLE_COUNT } from '../../../../common/limits.js';
import { formatHoles, formatList } from '../report.js';
import { findRoute } from './courses.js';

export const HOLE_NUMBERS = Array.from({ length: HOLE_COUNT }, (_, index) => index + 1);

const listIds = (lines) => formatList(lines.map(({ id }) => id));

/** Returns one line for each hole, in order. A line that the editor numbered wins over others. */
export function chooseRoute(lines, report) {
  const mappedNumbers = lines.filter(({ isMapped }) => isMapped).map(({ number }) => number);
  const candidates = lines.filter(
    ({ number, isMapped }) => number && (isMapped || !mappedNumbers.includes(number)),
  );
  const route = findRoute(candidates);

  for (const line of route) {
    const rivals = candidates.filter((other) => other !== line && other.number === line.number);
    if (rivals.length > 0) {
      report.addWarning(
        `Hole ${line.number} has more than one line. ${line.id} was read, as the nearest to the ` +
          `holes before and after it, and not ${listIds(rivals)}.`,
        `--map "${rivals[0].id}=${line.number}"`,
      );
    }
  }

  const unnumberedLines = lines.filter(({ number, isMapped }) => !number && !isMapped);
  if (unnumberedLines.length > 0) {
    report.addWarning(
      `Left out for having no hole number from 1 to ${HOLE_COUNT}: ${listIds(unnumberedLines)}.`,
      `--map "${unnumberedLines[0].id}=NUMBER"`,
    );
  }

  const reversedNumbers = route.filter(({ isReversed }) => isReversed).map(({ number }) => number);
  if (reversedNumbers.length > 0) {
    report.addWarning(`Drawn from green to tee, and so reversed: ${formatHoles(reversedNumbers)}.`);
  }

  const missingNumbers = HOLE_NUMBERS.filter(
    (hole) => !route.some(({ number }) => number === hole),
  );
  if (route.length === 0) {
    report.addError('No line has a hole number. Say which line is which hole.');
  } else if (missingNumbers.length > 0) {
    report.addWarning(`The file is missing ${formatHoles(missingNumbers)}.`);
  }
  return route;
}
