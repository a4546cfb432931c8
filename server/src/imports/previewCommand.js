import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { LIMITS } from '../../../common/limits.js';
import { assertFileSize } from '../media/mediaFiles.js';
import { readCourse } from './course/readCourse.js';
import { ROLE_NAMES as MENU_ROLE_NAMES } from './menu/layout.js';
import { readMenu } from './menu/readMenu.js';
import { ImportError, limitMessages } from './report.js';
import { listUnits, ROLE_NAMES as SCORECARD_ROLE_NAMES } from './scorecard/headings.js';
import { describeIncompleteCard, describeMissingValues } from './scorecard/missingValues.js';
import { readScorecard } from './scorecard/readScorecard.js';

const USAGE = `Usage: npm run club -- preview scorecard|menu|course FILE [OPTIONS]

  scorecard  --map HEADING=ROLE  --unit yards|metres  --womens-tees NAME,NAME  --sheet NAME
  menu       --map HEADING=ROLE  --tag MARK=TAG  --currency SIGN  --sheet NAME
  course     --map LINE=HOLE  --course NAME`;

const OPTIONS = {
  map: { type: 'string', multiple: true },
  tag: { type: 'string', multiple: true },
  unit: { type: 'string' },
  'womens-tees': { type: 'string' },
  currency: { type: 'string' },
  sheet: { type: 'string' },
  course: { type: 'string' },
};

const IMPORTERS = {
  scorecard: {
    read: readScorecard,
    maxBytes: LIMITS.spreadsheetBytes,
    optionNames: ['map', 'unit', 'womens-tees', 'sheet'],
    roleNames: [...SCORECARD_ROLE_NAMES, 'tee:NAME', 'par:TEE', 'stroke-index:TEE'],
    outputKey: 'holes',
    describeGaps: describeIncompleteCard,
  },
  menu: {
    read: readMenu,
    maxBytes: LIMITS.spreadsheetBytes,
    optionNames: ['map', 'tag', 'currency', 'sheet'],
    roleNames: MENU_ROLE_NAMES,
    outputKey: 'menuItems',
    describeGaps: () => [],
  },
  course: {
    read: readCourse,
    maxBytes: LIMITS.geoJsonBytes,
    optionNames: ['map', 'course'],
    outputKey: 'holes',
    describeGaps: describeMissingValues,
  },
};

function parsePairs(optionName, texts = []) {
  return texts.map((text) => {
    const [, key, value] = text.match(/^(.+)=([^=]+)$/) ?? [];
    if (!key) throw new ImportError(`--${optionName} takes NAME=VALUE, not "${text}".`);
    return [key.trim(), value.trim()];
  });
}

function parseUnit(text) {
  const [unit] = listUnits(text);
  if (!unit) throw new ImportError(`--unit takes yards or metres, not "${text}".`);
  return unit;
}

function parseCommandLine(args) {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const [kind, path] = positionals;
  if (positionals.length !== 2 || !Object.hasOwn(IMPORTERS, kind)) throw new ImportError(USAGE);
  const importer = IMPORTERS[kind];
  const foreignOption = Object.keys(values).find((name) => !importer.optionNames.includes(name));
  if (foreignOption) throw new ImportError(`--${foreignOption} does not apply to a ${kind}.`);
  const options = {
    mapping: parsePairs('map', values.map),
    tagMapping: parsePairs('tag', values.tag),
    unit: values.unit === undefined ? undefined : parseUnit(values.unit),
    womensTees: values['womens-tees']?.split(',').filter(Boolean),
    currency: values.currency,
    sheetName: values.sheet,
    courseName: values.course,
  };
  return { importer, path, options };
}

const formatMessage = ({ text, option }) => (option ? `${text} (${option})` : text);

/**
 * Prints what an import would read as JSON, and its warnings on standard error.
 * Throws an error that lists every problem if the file cannot be imported.
 */
export async function runPreviewCommand(args, output = console) {
  const { importer, path, options } = parseCommandLine(args);
  await assertFileSize(path, importer.maxBytes);
  const { errors, warnings, ...result } = await importer.read(await readFile(path), options);

  for (const warning of limitMessages(warnings)) output.error(`Warning: ${formatMessage(warning)}`);
  if ([...warnings, ...errors].some(({ option }) => option?.includes('=ROLE'))) {
    output.error(`ROLE is one of: ${importer.roleNames.join(', ')}.`);
  }
  if (errors.length > 0) throw new ImportError(limitMessages(errors).map(formatMessage).join('\n'));
  const records = result[importer.outputKey];
  for (const text of importer.describeGaps(records)) output.error(`Warning: ${text}`);
  output.log(JSON.stringify({ [importer.outputKey]: records }, null, 2));
}
