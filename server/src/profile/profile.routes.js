import { Router } from 'express';
import { authenticateGuest } from '../auth/sessions.service.js';
import { parseJsonBody } from '../http/parseInput.js';
import { profileUpdateSchema } from './profile.schema.js';
import { changeProfile, deleteAccount, getProfile } from './profile.service.js';

export function createProfileRouter(dependencies) {
  const { db, clock, snapshots } = dependencies;
  const router = Router();

  router.get('/profile', async (request, response) => {
    const guestId = await authenticateGuest(dependencies, request);
    response.json(await getProfile(db, guestId));
  });

  router.put('/profile', async (request, response) => {
    const guestId = await authenticateGuest(dependencies, request);
    const changes = parseJsonBody(profileUpdateSchema, request);
    response.json(await changeProfile(db, guestId, changes));
  });

  router.delete('/profile', snapshots.invalidateOnWrite('events'), async (request, response) => {
    const guestId = await authenticateGuest(dependencies, request);
    await deleteAccount(db, guestId, clock.now());
    response.status(204).end();
  });

  return router;
}
