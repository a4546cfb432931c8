import { z } from 'zod';

const isBlank = (group) => Object.values(group).every((value) => value === null || value === '');

/** A group of fields that is null when all are left empty, and must otherwise satisfy `schema`. */
export const createOptionalGroupSchema = (schema) =>
  z.preprocess((group) => (isBlank(group) ? null : group), schema.nullable());

/** `nameSchema`, refusing any of `takenNames` whatever its letter case. */
export const createUniqueNameSchema = (nameSchema, takenNames) =>
  nameSchema.refine(
    (name) => takenNames.every((takenName) => takenName.toLowerCase() !== name.toLowerCase()),
    'That name is already in use',
  );
