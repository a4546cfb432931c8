import { Router } from 'express';
import { getClub, getCourseStatus } from '../club/club.queries.js';
import { formatRecordTimes, getNextMidnight, listUtcOffsets } from '../club/clubTime.js';
import { listPublishedHoles, listTees } from '../course/course.service.js';
import { listTips } from '../course/tips.queries.js';
import { listMenuItems, listRestaurants } from '../dining/dining.queries.js';
import { createMediaRouter } from '../media/media.routes.js';
import { getPromotionPhase } from '../promotions/promotionPhase.js';
import { listPromotions } from '../promotions/promotions.queries.js';

/** The earliest of `instants` that is after `now`, or undefined. */
const findNextBoundary = (instants, now) =>
  instants.filter((instant) => instant > now).sort((a, b) => a - b)[0];

async function readClub(db, now) {
  const club = await getClub(db);
  const courseStatus = await getCourseStatus(db, now);
  const utcOffsets = listUtcOffsets(now, club.timeZone);
  const midnight = getNextMidnight(now, club.timeZone);
  return {
    body: { ...club, utcOffsets, courseStatus, tees: await listTees(db) },
    expiresAt: findNextBoundary([midnight, courseStatus?.expiresAt], now),
  };
}

async function readPromotions(db, now) {
  const promotions = await listPromotions(db);
  const boundaries = promotions.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]);
  return {
    body: promotions.filter((promotion) => getPromotionPhase(promotion, now) === 'current'),
    expiresAt: findNextBoundary(boundaries, now),
  };
}

async function readHoles(db, now) {
  const holes = await listPublishedHoles(db, now);
  const boundaries = holes.map(({ pin }) => pin?.expiresAt);
  return { body: holes, expiresAt: findNextBoundary(boundaries, now) };
}

const readRestaurants = async (db) => ({ body: await listRestaurants(db) });
const readMenuItems = async (db) => ({ body: await listMenuItems(db) });
const readTips = async (db) => ({ body: await listTips(db) });

const ROUTES = [
  { path: '/club', tables: ['course_status', 'holes', 'tee_ratings'], read: readClub },
  { path: '/promotions', tables: ['promotions'], read: readPromotions },
  { path: '/restaurants', tables: ['restaurants'], read: readRestaurants },
  { path: '/menu-items', tables: ['menu_items', 'restaurants'], read: readMenuItems },
  { path: '/holes', tables: ['holes', 'pins'], read: readHoles },
  { path: '/tips', tables: ['tips'], read: readTips },
];

export function createContentRouter({ db, settings, snapshots }) {
  const router = Router();
  for (const { path, tables, read } of ROUTES) {
    async function load(now) {
      const { timeZone } = await getClub(db);
      const { body, expiresAt } = await read(db, now);
      return { body: formatRecordTimes(body, timeZone), expiresAt };
    }
    router.get(path, snapshots.createHandler({ tables: ['club', ...tables], load }));
  }
  router.use('/media', createMediaRouter({ settings }));
  return router;
}
