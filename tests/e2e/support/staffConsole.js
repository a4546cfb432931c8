import assert from 'node:assert/strict';
import { waitForSignInCode } from '../../support/signInGuest.js';
import { createStaff } from '../../support/signInStaff.js';

export const CONSOLE_VIEWPORTS = {
  desk: { width: 1280, height: 800 },
  phone: { width: 360, height: 760 },
};

/**
 * Signs a new member of staff in to the console. `close` fails on a script error or CSP violation.
 * Options not named here go to Playwright's `newContext`.
 */
export async function openConsole(
  { browser, service },
  { size = 'desk', email, name, ...contextOptions } = {},
) {
  const context = await browser.newContext({
    baseURL: service.url,
    viewport: CONSOLE_VIEWPORTS[size],
    locale: 'en-GB',
    ...contextOptions,
  });
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) errors.push(message.text());
  });

  const staffEmail = await createStaff(service, { email, name });
  await page.goto('/console');
  await page.getByLabel('E-mail address').fill(staffEmail);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Code').fill(await waitForSignInCode(service, staffEmail));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.waitForURL('/console');

  return {
    page,
    context,
    async close() {
      await context.close();
      assert.deepEqual(errors, [], 'The console threw an error or violated its CSP');
    },
  };
}
