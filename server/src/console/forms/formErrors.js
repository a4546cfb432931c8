import { z } from 'zod';

const baselineSchema = z.record(z.string(), z.string());

/** Splits `{ field, message }` faults into `errors` by field name and the remaining `formErrors`. */
export function assignErrors(fields, faults) {
  const errors = {};
  const formErrors = [];
  for (const { field: path, message } of faults) {
    const field = fields.find(({ name }) => path === name || path?.startsWith(`${name}.`));
    if (field) errors[field.name] ??= message;
    else formErrors.push(message);
  }
  return { errors, formErrors };
}

/** The values that the form was opened with, from its hidden field. */
export function readBaseline(body) {
  try {
    return baselineSchema.parse(JSON.parse(body._baseline));
  } catch {
    return {};
  }
}

/**
 * Compares what is stored now with the `baseline`, so that any writer counts: another editor, an
 * import or `club load`. Returns null if nothing changed. Otherwise returns the changed fields, and
 * `values` with the other writer's change wherever this editor made none.
 */
export function findEditConflict(fields, { baseline, storedValues, values }) {
  const getBaselineText = ({ name }) => baseline[name] ?? '';
  const changedFields = fields.filter(
    (field) => storedValues[field.name] !== getBaselineText(field),
  );
  if (changedFields.length === 0) return null;

  const conflicts = changedFields.map((field) => ({
    field,
    storedText: storedValues[field.name],
    isEditedHere: values[field.name] !== getBaselineText(field),
  }));
  const adoptedEntries = conflicts
    .filter(({ isEditedHere }) => !isEditedHere)
    .map(({ field, storedText }) => [field.name, storedText]);
  return { conflicts, values: { ...values, ...Object.fromEntries(adoptedEntries) } };
}
