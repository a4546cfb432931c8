// Refreshes an import's preview whenever a choice changes. The Update button does the same.

const form = document.querySelector('[data-preview]');
let pendingRequest;

/** Replaces the form's content, keeping open groups, the focus and the changed control's position. */
function replaceContent(newForm, changedId) {
  const measureTop = () => document.getElementById(changedId)?.getBoundingClientRect().top;
  const previousTop = measureTop();
  const { name, value } = document.activeElement;
  for (const group of newForm.querySelectorAll('details')) {
    group.open = document.getElementById(group.id)?.open ?? group.open;
  }
  form.replaceChildren(...newForm.childNodes);

  const controls = [...form.elements].filter((control) => control.name === name);
  const focusTarget = controls.find((control) => control.value === value) ?? controls[0];
  focusTarget?.focus({ preventScroll: true });
  window.scrollBy(0, measureTop() - previousTop || 0);
}

async function refreshPreview(changedId) {
  pendingRequest = new AbortController();
  const { signal } = pendingRequest;
  try {
    const body = new URLSearchParams(new FormData(form));
    const response = await fetch(form.action, { method: 'POST', body, signal });
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    replaceContent(page.querySelector('[data-preview]'), changedId);
  } catch {
    // A plain submission shows the cause, such as an expired session.
    if (!signal.aborted) form.requestSubmit();
  }
}

form.addEventListener('input', () => pendingRequest?.abort());
form.addEventListener('submit', () => pendingRequest?.abort());
form.addEventListener('change', ({ target }) => refreshPreview(`field-${target.name}`));
