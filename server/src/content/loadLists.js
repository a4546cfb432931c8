// The lists of `club load` whose records have ids.
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { createInstantSchema } from '../club/clubTime.js';
import { listTips, saveTip } from '../course/tips.queries.js';
import { tipSchema } from '../course/tips.schema.js';
import {
  listMenuItems,
  listRestaurants,
  markMenuUpdated,
  saveRestaurant,
} from '../dining/dining.queries.js';
import { menuItemSchema, restaurantSchema } from '../dining/dining.schema.js';
import { getMenuItemKey, publishMenuItem } from '../dining/dining.service.js';
import { listEvents, lockEvents } from '../events/events.queries.js';
import { createEventSchema } from '../events/events.schema.js';
import { saveEvent } from '../events/events.service.js';
import { Problem } from '../http/problem.js';
import { listPromotions, savePromotion } from '../promotions/promotions.queries.js';
import { createPromotionSchema } from '../promotions/promotions.schema.js';
import { reorderRows } from './content.queries.js';
import { describeRecord } from './loadErrors.js';
import { buildNaturalKey, matchRecords } from './matchRecords.js';
import { omitDefaultCutoffs } from './omitDefaultCutoffs.js';
import { parseRecord, storeMediaFields } from './parseRecord.js';

const RESTAURANT_MESSAGE = 'Give the id or name of a restaurant that is published or in this file';

/** Saves each valid input over the stored record that it matches. Resolves to the inputs' ids. */
async function loadList(context, { listName, inputs, storedRecords, getNaturalKey, schema, save }) {
  const matches = matchRecords(inputs, storedRecords, getNaturalKey);
  const ids = inputs.map((input, index) => matches[index]?.id ?? input.id ?? randomUUID());
  for (const [index, input] of inputs.entries()) {
    const record = describeRecord(listName, index, input);
    const data = await parseRecord(context, record, schema, {
      ...matches[index],
      ...input,
      id: ids[index],
    });
    try {
      if (data) await save(context.tx, { ...data, id: ids[index] });
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      const fieldErrors = error.extensions.errors ?? [{ message: error.message }];
      context.errors.push(...fieldErrors.map((fieldError) => ({ record, ...fieldError })));
    }
  }
  return ids;
}

function createTitleAndStartKey(timeZone) {
  const instantSchema = createInstantSchema(timeZone);
  return ({ title, startsAt }) => buildNaturalKey(title, instantSchema.safeParse(startsAt).data);
}

export async function loadPromotions(context, inputs) {
  await loadList(context, {
    listName: 'promotions',
    inputs,
    storedRecords: await listPromotions(context.tx),
    getNaturalKey: createTitleAndStartKey(context.timeZone),
    schema: createPromotionSchema(context.timeZone),
    save: savePromotion,
  });
}

export async function loadEvents(context, events) {
  if (events.length === 0) return;
  // Pictures are encoded before the events are locked, so that no booking waits for that.
  const inputs = [];
  for (const [index, event] of events.entries()) {
    inputs.push(await storeMediaFields(context, describeRecord('events', index, event), event));
  }
  const storedIds = (await listEvents(context.tx)).map(({ id }) => id);
  await loadList(context, {
    listName: 'events',
    inputs,
    storedRecords: (await lockEvents(context.tx, storedIds)).map(omitDefaultCutoffs),
    getNaturalKey: createTitleAndStartKey(context.timeZone),
    schema: createEventSchema(context.timeZone),
    save: (tx, event) => saveEvent(tx, event, { now: context.now }),
  });
}

export async function loadTips(context, inputs) {
  const ids = await loadList(context, {
    listName: 'tips',
    inputs,
    storedRecords: await listTips(context.tx),
    getNaturalKey: ({ holeNumber, title }) => buildNaturalKey(holeNumber, title),
    schema: tipSchema,
    save: saveTip,
  });
  await reorderRows(context.tx, 'tips', ids);
}

/** Resolves to a function from a restaurant's id in the file, stored id or name to its stored id. */
async function loadRestaurants(context, inputs) {
  const { tx, timeZone, now } = context;
  const menuUpdatedAt = createInstantSchema(timeZone)
    .nullish()
    .transform((instant) => instant ?? now);
  const ids = await loadList(context, {
    listName: 'restaurants',
    inputs,
    storedRecords: await listRestaurants(tx),
    getNaturalKey: ({ name }) => buildNaturalKey(name),
    schema: restaurantSchema.extend({ menuUpdatedAt }),
    save: saveRestaurant,
  });
  await reorderRows(tx, 'restaurants', ids);

  const candidates = [
    ...inputs.map(({ id, name }, index) => ({ id, name, storedId: ids[index] })),
    ...(await listRestaurants(tx)).map(({ id, name }) => ({ id, name, storedId: id })),
  ];
  return function findRestaurantId(reference) {
    const hasId = ({ id }) => id === String(reference);
    const hasName = ({ name }) => name && buildNaturalKey(name) === buildNaturalKey(reference);
    return (candidates.find(hasId) ?? candidates.find(hasName))?.storedId;
  };
}

export async function loadDining(context, { restaurants, menuItems }) {
  const { tx, timeZone, now } = context;
  const findRestaurantId = await loadRestaurants(context, restaurants);
  // An item of a restaurant that was refused would violate its foreign key.
  const canSave = context.errors.length === 0;
  const ids = await loadList(context, {
    listName: 'menuItems',
    inputs: menuItems.map((item) => {
      const reference = item.restaurantId ?? item.restaurant;
      return reference === undefined
        ? item
        : { ...item, restaurantId: findRestaurantId(reference) };
    }),
    storedRecords: await listMenuItems(tx),
    getNaturalKey: getMenuItemKey,
    schema: menuItemSchema.extend({ restaurantId: z.string(RESTAURANT_MESSAGE) }),
    save: (_tx, item) => canSave && publishMenuItem(tx, item, now),
  });
  if (!canSave) return;
  await reorderRows(tx, 'menu_items', ids);

  // A date in the file overrides the one that saving the items has just set.
  for (const { id, name, menuUpdatedAt } of restaurants.filter((input) => input.menuUpdatedAt)) {
    const updatedAt = createInstantSchema(timeZone).parse(menuUpdatedAt);
    await markMenuUpdated(tx, findRestaurantId(id ?? name), updatedAt);
  }
}
