import { z } from 'zod';
import { profileSchema } from '../../../common/profile.schema.js';

export const profileUpdateSchema = profileSchema.partial();

export const profileResponseSchema = z
  .object({ userId: z.uuid(), email: z.email(), ...profileSchema.shape })
  .meta({ id: 'Profile' });
