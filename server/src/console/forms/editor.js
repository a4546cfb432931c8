import { runContentTransaction } from '../../content/content.queries.js';
import { Problem } from '../../http/problem.js';
import { redirectWithNotice, renderPage } from '../renderPage.js';
import { assignErrors, findEditConflict, readBaseline } from './formErrors.js';
import { formatValues, listFields, parseValues, readSubmittedValues } from './formValues.js';
import { describeMediaInput, storeMediaUploads } from './mediaUploads.js';

/** Rolls the transaction back. `page` is the data with which to show the form again. */
class FormRejection extends Error {
  constructor(status, page) {
    super(`The form was rejected with status ${status}`);
    this.status = status;
    this.page = page;
  }
}

function validateValues({ record, form, fields, storedValues }, values, storedMedia) {
  const result = form.schema.safeParse(parseValues(fields, values, { record, storedValues }));
  const uploadErrors = fields
    .filter(({ type }) => storedMedia[type]?.error)
    .map(({ name, type }) => ({ field: name, message: storedMedia[type].error }));
  const issues = result.error?.issues ?? [];
  const errors = [
    ...uploadErrors,
    ...issues.map(({ path, message }) => ({ field: path.join('.'), message })),
  ];
  if (errors.length > 0) throw new Problem('invalid_input', undefined, { errors });
  return result.data;
}

function renderForm(response, page) {
  const defaults = { values: page.storedValues, errors: {}, formErrors: [], conflicts: [] };
  renderPage(response, page.form.view ?? 'forms/editor', {
    ...defaults,
    ...page,
    describeMediaInput,
    listFields,
  });
}

/**
 * The GET and POST handler of one form, for `router.all`. Each function also receives
 * `context`: `{ request, club, timeZone, now, staff }`.
 *
 * - `load(db, context)` resolves to the record or a new one's defaults; undefined is a 404.
 * - `describeForm(record, context)` returns `{ title, backLink, sections, schema, isNew? }`.
 *   A section has `fields`, or `columns` and `rows` of them; see field.eta and fieldTypes.js.
 * - `save(tx, data, { record, ...context })` resolves to `{ redirectTo, notice }`.
 *   A Problem that it throws is shown on the form.
 */
export function createEditor({ db, clock, settings }, { load, describeForm, save }) {
  async function loadState(client, context) {
    const record = await load(client, context);
    if (!record) throw new Problem('not_found');
    const form = describeForm(record, context);
    const fields = listFields(form.sections);
    return { record, form, fields, storedValues: formatValues(fields, record, context.timeZone) };
  }

  async function submitForm(tx, context, storedMedia) {
    const { body } = context.request;
    const state = await loadState(tx, context);
    const { record, form, fields, storedValues } = state;
    const values = readSubmittedValues(fields, body, storedMedia);

    const conflict =
      !form.isNew &&
      findEditConflict(fields, { baseline: readBaseline(body), storedValues, values });
    if (conflict) throw new FormRejection(409, { ...state, ...conflict });
    try {
      return await save(tx, validateValues(state, values, storedMedia), { ...context, record });
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      const faults = error.extensions.errors ?? [{ message: error.message }];
      throw new FormRejection(error.status, { ...state, values, ...assignErrors(fields, faults) });
    }
  }

  return async function handleForm(request, response) {
    const { club, staff } = response.locals;
    const context = { request, club, staff, timeZone: club.timeZone, now: clock.now() };
    if (request.method !== 'POST') return renderForm(response, await loadState(db, context));

    // Stored first, so that a form that fails on another field keeps its upload.
    const storedMedia = await storeMediaUploads(settings.mediaDirectory, request.uploads);
    try {
      const result = await runContentTransaction(db, (tx) => submitForm(tx, context, storedMedia));
      redirectWithNotice(response, result.redirectTo, result.notice);
    } catch (error) {
      if (!(error instanceof FormRejection)) throw error;
      renderForm(response.status(error.status), error.page);
    }
  };
}
