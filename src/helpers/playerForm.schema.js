import { z } from 'zod';
import { createTextSchema } from '../../common/fields.schema.js';
import { profileSchema } from '../../common/profile.schema.js';
import { MAX_NAME_LENGTH, parseHandicapIndex } from '../golf/index.js';
import { isSameName } from './playerNames.helper.js';

/** `takenNames` are the other players on the card. */
export const createPlayerFormSchema = (takenNames) =>
  z.object({
    name: createTextSchema(MAX_NAME_LENGTH)
      .min(1, 'Enter a name')
      .refine(
        (name) => !takenNames.some((takenName) => isSameName(takenName, name)),
        'Another player has this name. Add an initial.',
      ),
    handicapIndex: z.string().transform(parseHandicapIndex).pipe(profileSchema.shape.handicapIndex),
    tee: z.string(),
  });
