// Filters the door list as staff type, and checks a party in without losing the search or scroll.

const CHECK_IN_TIMEOUT_MS = 10_000;

// Both are absent while nobody is booked.
const searchInput = document.getElementById('door-search');
const doorRows = document.getElementById('door-rows');

/** Removes case, accents and punctuation, so that "obrien" finds O'Brien and "7k4m9" a reference. */
const normaliseText = (text) =>
  text
    .normalize('NFD')
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .toLowerCase();

function filterRows() {
  const terms = normaliseText(searchInput.value).split(/\s+/);
  let matchCount = 0;
  for (const row of doorRows.rows) {
    const rowText = normaliseText(row.dataset.searchText);
    const isMatch = terms.every((term) => rowText.includes(term));
    row.classList.toggle('filtered-out', !isMatch);
    if (isMatch) matchCount += 1;
  }
  document.getElementById('door-no-match').textContent =
    matchCount === 0 ? 'No booking matches that search.' : '';
}

async function postForm(form) {
  const response = await fetch(form.action, {
    method: 'POST',
    body: new URLSearchParams(new FormData(form)),
    signal: AbortSignal.timeout(CHECK_IN_TIMEOUT_MS),
  });
  return new DOMParser().parseFromString(await response.text(), 'text/html');
}

function showFailure(form, message) {
  form.querySelector('button').removeAttribute('aria-busy');
  form.querySelector('.field-error').textContent = message;
}

/** The response is the updated door list, from which this takes the form and the totals. */
async function submitCheckIn(form) {
  const page = await postForm(form).catch(() => null);
  if (!page) return showFailure(form, 'No connection. Try again.');
  const updatedForm = page.getElementById(form.id);
  if (!updatedForm) {
    const refusal = page.querySelector('.notice.danger')?.textContent;
    return showFailure(form, refusal ?? 'Not saved. Reload this page.');
  }
  const hadFocus = form.contains(document.activeElement);
  form.replaceWith(updatedForm);
  document.getElementById('door-stats').replaceWith(page.getElementById('door-stats'));
  if (hadFocus) updatedForm.querySelector('button').focus({ preventScroll: true });
}

doorRows?.addEventListener('submit', (event) => {
  event.preventDefault();
  if (event.submitter.hasAttribute('aria-busy')) return;
  event.submitter.setAttribute('aria-busy', 'true');
  submitCheckIn(event.target);
});

searchInput?.addEventListener('input', filterRows);
document.querySelector('[data-print]').addEventListener('click', () => window.print());
