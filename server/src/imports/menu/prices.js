const BARE_NUMBER = /^\d+([.,]\d+)?$/;
const STORED_NUMBER = /^\d+(\.\d+)?$/;

/**
 * Reads each row's price as the club's own text. Several price columns are joined under their
 * headings, and `currency` is put before a price that is only a number.
 */
export function createPriceReader({ columns, bodyRows, isWorkbook, currency }, report) {
  const priceColumns = columns.filter(({ role }) => role === 'price');
  const texts = bodyRows.flatMap(({ cells }) =>
    priceColumns.map(({ index }) => cells[index] ?? ''),
  );
  const hasBarePrices = texts.some((text) => BARE_NUMBER.test(text));
  if (isWorkbook && hasBarePrices && currency === undefined) {
    report.addWarning(
      'The workbook stores prices as numbers, without a currency sign. Give one to show it.',
      '--currency £',
    );
  }
  // A workbook stores 8.5 for a cell that shows 8.50.
  const needsDecimals =
    isWorkbook && texts.some((text) => STORED_NUMBER.test(text) && text.includes('.'));

  function formatPrice(text) {
    if (!BARE_NUMBER.test(text)) return text;
    const amount = needsDecimals && STORED_NUMBER.test(text) ? Number(text).toFixed(2) : text;
    const separator = /\p{L}$/u.test(currency ?? '') ? ' ' : '';
    return [currency, amount].filter(Boolean).join(separator);
  }

  function readPrice({ cells }) {
    return priceColumns
      .filter(({ index }) => cells[index])
      .map(({ index, heading }) => {
        const price = formatPrice(cells[index]);
        return priceColumns.length > 1 ? `${heading} ${price}`.trim() : price;
      })
      .join(' / ');
  }

  return { readPrice, hasBarePrices };
}
