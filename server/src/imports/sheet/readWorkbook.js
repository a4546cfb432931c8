import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { LIMITS } from '../../../../common/limits.js';
import { ImportError } from '../report.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
// Several times the XML of a sheet at the row limit.
const MAX_XML_BYTES = LIMITS.spreadsheetBytes * 4;
// A cell with a value past column ZZ or row 9,999.
const DISTANT_VALUE = /<c r="([A-Z]{3}\d+|[A-Z]+\d{5,})"[^<>/]*><[^/]/;
// Excel shows 15 significant digits; the rest is floating-point noise.
const EXCEL_PRECISION = 15;

export const isZipArchive = (bytes) => ZIP_SIGNATURE.equals(bytes.subarray(0, 4));

/** read-excel-file has no limits, and allocates the whole grid up to the most distant value. */
function exceedsLimits(bytes) {
  let byteCount = 0;
  const worksheets = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (name.endsWith('.xml')) byteCount += originalSize;
      return byteCount <= MAX_XML_BYTES && /^xl\/worksheets\/.*\.xml$/.test(name);
    },
  });
  return (
    byteCount > MAX_XML_BYTES ||
    Object.values(worksheets).some((xml) => DISTANT_VALUE.test(strFromU8(xml)))
  );
}

function formatCell(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_PRECISION)));
  return String(value ?? '');
}

/** Returns the worksheets that are not empty, each `{ name, records }` with cells as text. */
export async function readWorkbook(bytes) {
  try {
    if (exceedsLimits(bytes)) {
      const rowLimit = LIMITS.spreadsheetRows.toLocaleString('en-GB');
      throw new ImportError(
        `The workbook is too wide, or past the limit of ${rowLimit} rows. Paste the cells you need.`,
      );
    }
    const worksheets = await readExcelFile(bytes);
    return worksheets
      .filter(({ data }) => data.length > 0)
      .map(({ sheet, data }) => ({
        name: sheet,
        records: data.map((row) => row.map(formatCell)),
      }));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError(
      'The file is not an .xlsx workbook, or it is damaged. Save it again as .xlsx or CSV.',
      { cause: error },
    );
  }
}
