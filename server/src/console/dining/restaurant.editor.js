import { randomUUID } from 'node:crypto';
import { Info } from 'luxon';
import { z } from 'zod';
import { listRestaurants, saveRestaurant } from '../../dining/dining.queries.js';
import { openingPeriodSchema, restaurantSchema } from '../../dining/dining.schema.js';
import { createOptionalGroupSchema, createUniqueNameSchema } from '../forms/forms.schema.js';
import { getMenuLink, MENUS_LINK } from './menu.js';

const DAY_NAMES = Info.weekdays('long', { locale: 'en-GB' });
const MIN_SITTING_COUNT = 2;

const DETAIL_FIELDS = [
  { name: 'name', label: 'Name' },
  {
    name: 'hoursText',
    label: 'Opening hours',
    type: 'textarea',
    rowCount: 2,
    hint: 'As guests should read them. For example: Daily 08:00 to 22:00, food until 20:00.',
  },
  { name: 'imageUrl', label: 'Picture', type: 'image', isOptional: true },
];

// The form holds `weeklyHours` as sittings[sittingIndex][dayIndex], one table for each sitting.

function groupSittings(weeklyHours) {
  const periodsByDay = DAY_NAMES.map((_name, index) =>
    weeklyHours.filter(({ day }) => day === index + 1),
  );
  const length = Math.max(MIN_SITTING_COUNT, ...periodsByDay.map((periods) => periods.length));
  return Array.from({ length }, (_value, index) => periodsByDay.map((periods) => periods[index]));
}

const flattenSittings = (sittings) =>
  DAY_NAMES.flatMap((_name, index) =>
    sittings.filter((week) => week[index]).map((week) => ({ day: index + 1, ...week[index] })),
  );

const sittingsSchema = z.array(
  z.array(createOptionalGroupSchema(openingPeriodSchema.omit({ day: true }))),
);

function describeSitting(sittingIndex) {
  const isFirst = sittingIndex === 0;
  return {
    title: isFirst ? 'Weekly hours' : `Sitting ${sittingIndex + 1}`,
    hint: isFirst
      ? 'Optional. With these the app can say "Open now". Leave a closed day empty.'
      : 'For days when it closes and opens again, such as between lunch and dinner.',
    isCollapsible: !isFirst,
    rowHeading: 'Day',
    columns: ['Opens', 'Closes'],
    rows: DAY_NAMES.map((dayName, dayIndex) => ({
      label: dayName.slice(0, 3),
      fields: ['opens', 'closes'].map((key) => ({
        name: `sittings.${sittingIndex}.${dayIndex}.${key}`,
        label: isFirst ? `${dayName} ${key}` : `${dayName} sitting ${sittingIndex + 1} ${key}`,
        type: 'time',
      })),
    })),
  };
}

export const restaurantEditor = {
  async load(db, { request, now }) {
    const { restaurantId } = request.params;
    const restaurants = await listRestaurants(db);
    const restaurant = restaurantId
      ? restaurants.find(({ id }) => id === restaurantId)
      : { menuUpdatedAt: now };
    if (!restaurant) return undefined;
    const takenNames = restaurants.filter((other) => other !== restaurant).map(({ name }) => name);
    return { ...restaurant, takenNames, sittings: groupSittings(restaurant.weeklyHours ?? []) };
  },

  describeForm: ({ id, name, sittings, takenNames }) => ({
    title: id ? 'Details and hours' : 'New restaurant',
    backLink: id ? getMenuLink({ id, name }) : MENUS_LINK,
    isNew: !id,
    sections: [
      { fields: DETAIL_FIELDS },
      ...sittings.map((_week, index) => describeSitting(index)),
    ],
    schema: restaurantSchema.extend({
      name: createUniqueNameSchema(restaurantSchema.shape.name, takenNames),
      sittings: sittingsSchema,
    }),
    deletion: id && {
      action: `${MENUS_LINK.path}/${id}/delete`,
      label: 'Delete',
      question: `Delete ${name}?`,
      consequence: 'Its whole menu goes with it. This cannot be undone.',
    },
  }),

  async save(tx, { sittings, ...details }, { record }) {
    const { id = randomUUID(), menuUpdatedAt } = record;
    const restaurant = restaurantSchema.parse({
      ...details,
      weeklyHours: flattenSittings(sittings),
    });
    await saveRestaurant(tx, { ...restaurant, id, menuUpdatedAt });
    return { redirectTo: getMenuLink({ id }).path, notice: `${restaurant.name} saved` };
  },
};
