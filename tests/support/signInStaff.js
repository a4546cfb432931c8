import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { addStaff } from '../../server/src/console/staff/staff.queries.js';
import { waitForSignInCode } from './signInGuest.js';

const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };

const decodeHtml = (html) => html.replace(/&(\w+|#39);/g, (entity) => ENTITIES[entity] ?? entity);

/** A page's visible text, with whitespace collapsed. */
export const getPageText = ({ text }) =>
  decodeHtml(text.replace(/<[^>]*>/g, '').replace(/\s+/g, ' '));

export function getInputValue({ text }, name) {
  const match = new RegExp(`name="${name}" value="([^"]*)"`).exec(text);
  return match ? decodeHtml(match[1]) : undefined;
}

export async function createStaff(
  service,
  { email = `staff-${randomUUID()}@example.com`, name } = {},
) {
  await addStaff(service.db, { email, name });
  return email;
}

/** Adds a member of staff and signs them in to the console. `http` is supertest with their cookies. */
export async function signInStaff(service, options) {
  const email = await createStaff(service, options);
  const http = supertest.agent(service.url);
  const fetchCsrfToken = async (path) => getInputValue(await http.get(path).expect(200), '_csrf');

  const signInForm = { email, _csrf: await fetchCsrfToken('/console/sign-in') };
  await http.post('/console/sign-in').type('form').send(signInForm).expect(200);
  const code = await waitForSignInCode(service, email);
  await http
    .post('/console/sign-in/code')
    .type('form')
    .send({ ...signInForm, code })
    .expect(303);
  const csrfToken = await fetchCsrfToken('/console');

  /** Posts a form. `files` maps input names to Buffers or paths, and makes it multipart. */
  function postForm(path, fields = {}, files = {}) {
    const body = { _csrf: csrfToken, ...fields };
    if (Object.keys(files).length === 0) return http.post(path).type('form').send(body);
    const request = http.post(path).field(body);
    for (const [name, file] of Object.entries(files)) {
      request.attach(name, file, Buffer.isBuffer(file) ? 'upload' : undefined);
    }
    return request;
  }

  /** Opens a form made by createEditor. `submit` posts its `values` with `changes` applied. */
  async function openEditor(path) {
    const baseline = getInputValue(await http.get(path).expect(200), '_baseline');
    const values = JSON.parse(baseline);
    const submit = (changes, files) =>
      postForm(path, { _baseline: baseline, ...values, ...changes }, files);
    return { values, submit };
  }

  return { email, http, csrfToken, postForm, openEditor };
}
