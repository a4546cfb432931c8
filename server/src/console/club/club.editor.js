import { getClub, saveClub } from '../../club/club.queries.js';
import { clubSchema } from '../../club/club.schema.js';

function listTimeZoneOptions(currentTimeZone) {
  const timeZones = new Set([currentTimeZone, ...Intl.supportedValuesOf('timeZone')]);
  return [...timeZones].sort().map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}

const listSections = (club) => [
  {
    title: 'The club',
    fields: [
      { name: 'name', label: 'Club name', isHalfWidth: true },
      {
        name: 'timeZone',
        label: 'Time zone',
        type: 'select',
        options: listTimeZoneOptions(club.timeZone),
        hint: 'Set this first: every time you type is read in it.',
        isHalfWidth: true,
      },
      { name: 'imageUrl', label: 'Picture', type: 'image', isOptional: true },
    ],
  },
  {
    title: 'For visitors',
    hint: "Shown on the app's club page. Leave out any that you like.",
    fields: [
      { name: 'address', label: 'Address', type: 'textarea', rowCount: 2 },
      { name: 'phone', label: 'Phone', type: 'tel', isHalfWidth: true },
      { name: 'email', label: 'E-mail', type: 'email', isHalfWidth: true },
      {
        name: 'visitorNotes',
        label: 'Visitor notes',
        type: 'textarea',
        rowCount: 8,
        hint: 'Dress code, parking, where to check in.',
      },
      {
        name: 'mapCredit',
        label: 'Map credit',
        hint: "Shown under the hole maps. Importing from OpenStreetMap fills it in, and that data's licence requires it.",
      },
    ],
  },
];

export const clubEditor = {
  load: getClub,

  describeForm: (club) => ({
    title: 'Club details',
    sections: listSections(club),
    schema: clubSchema,
  }),

  async save(tx, club) {
    await saveClub(tx, club);
    return { redirectTo: '/console', notice: 'Club details saved' };
  },
};
