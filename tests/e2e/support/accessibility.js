import assert from 'node:assert/strict';
import axe from 'axe-core';

/** Runs in the page. Lists controls under 44 points, except those matching `exemptSelector`. */
function findSmallTargets(exemptSelector) {
  const controls = document.querySelectorAll(
    'button, textarea, input:not([role=switch], [type=file]), :is([role=button], [role=tab], [role=radio], [role=checkbox], [role=link])',
  );
  return [...controls]
    .filter((control) => !control.closest(`[aria-hidden=true], ${exemptSelector}`))
    .map((control) => ({ control, box: control.getBoundingClientRect() }))
    .filter(({ box }) => box.width > 0 && Math.min(box.width, box.height) < 43.5)
    .map(
      ({ control, box }) =>
        `small target: ${control.ariaLabel ?? control.textContent} (${box.width}×${box.height})`,
    );
}

/** Runs in the page. Lists text that a container cuts off and that cannot be scrolled into view. */
function findClippedText() {
  const TOLERANCE_PX = 2;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ];

  function isClippedOnAxis(element, { overflow, start, end }) {
    const box = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const behaviour = getComputedStyle(parent)[overflow];
      if (['auto', 'scroll'].includes(behaviour)) return false;
      const limit = parent.getBoundingClientRect();
      const isOutside =
        box[start] < limit[start] - TOLERANCE_PX || box[end] > limit[end] + TOLERANCE_PX;
      if (isOutside && (behaviour === 'hidden' || parent.tagName === 'BUTTON')) return true;
    }
    return false;
  }

  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.offsetWidth > 0 && !element.closest('[aria-hidden=true]'))
    .filter((element) => AXES.some((axis) => isClippedOnAxis(element, axis)))
    .map((element) => `clipped text: ${element.textContent}`);
}

export async function findAxeViolations(page, disabledRules = []) {
  await page.evaluate(axe.source);
  const rules = Object.fromEntries(disabledRules.map((rule) => [rule, { enabled: false }]));
  const { violations } = await page.evaluate((options) => globalThis.axe.run(options), {
    rules,
    resultTypes: ['violations'],
    preload: false,
  });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Asserts that the app's current screen has no serious axe violation, small target or clipped text. */
export async function assertAccessible(page) {
  // This rule is about scrolling with a keyboard in a browser; a phone scrolls by touch.
  const violations = await findAxeViolations(page, ['scrollable-region-focusable']);
  // The hole view makes the same correction as a grid cell, with full-size targets.
  const smallTargets = await page.evaluate(findSmallTargets, '[data-testid=grid-cell]');
  const clippedText = await page.evaluate(findClippedText);
  assert.deepEqual([...violations, ...smallTargets, ...clippedText], []);
}
