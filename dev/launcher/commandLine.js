import { parseArgs } from 'node:util';
import { HOLE_COUNT } from '../../common/limits.js';
import { SetupError } from '../setupError.js';

const OPTIONS = {
  reset: { type: 'boolean' },
  history: { type: 'boolean' },
  push: { type: 'boolean' },
  walk: { type: 'string' },
};

const USAGE = `Options:
  --reset      rebuild the demo club's database
  --history    put two seasons of rounds on the phone
  --push       use the test PushGateway
  --walk HOLE  simulate walking the course, from hole 1 to ${HOLE_COUNT}`;

export function parseCommandLine(args = process.argv.slice(2)) {
  let values;
  try {
    ({ values } = parseArgs({ args, options: OPTIONS }));
  } catch (error) {
    throw new SetupError(`${error.message}\n${USAGE}`);
  }
  if (values.walk === undefined) return values;

  const walk = Number(values.walk);
  if (!Number.isInteger(walk) || walk < 1 || walk > HOLE_COUNT) {
    throw new SetupError(`--walk takes a hole number, not "${values.walk}".\n${USAGE}`);
  }
  return { ...values, walk };
}
