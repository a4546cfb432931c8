// Guards against losing typed text and against posting a form twice. Forms work without it.

const rejection = document.querySelector('[data-form-rejection]');
rejection?.focus();

let hasUnsavedInput = rejection !== null;
let pendingButton = null;

document.addEventListener('input', ({ target }) => {
  if (target.closest('[data-editor]')) hasUnsavedInput = true;
});

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedInput) event.preventDefault();
});

document.addEventListener('submit', (event) => {
  if (event.defaultPrevented || event.target.method !== 'post') return;
  if (pendingButton?.form === event.target) return event.preventDefault();
  hasUnsavedInput = false;
  pendingButton = event.submitter;
  pendingButton?.setAttribute('aria-busy', 'true');
});

// The Back button can restore a page as it was left, in mid-submission.
window.addEventListener('pageshow', () => {
  pendingButton?.removeAttribute('aria-busy');
  pendingButton = null;
});

// In a table of fields, Enter moves down the column, as in a spreadsheet.
document.addEventListener('keydown', (event) => {
  const cell = event.key === 'Enter' && event.target.closest('.field-table td:has(input)');
  if (!cell) return;
  event.preventDefault();
  const firstRow = cell.closest('tbody').rows[0];
  const cellBelow = cell.parentElement.nextElementSibling?.cells[cell.cellIndex];
  const nextCell = cellBelow ?? firstRow.cells[cell.cellIndex + 1];
  nextCell?.querySelector('input, select').focus();
});
