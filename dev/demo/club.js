import { buildUtcOffsets, formatNextMidnight, TIME_ZONE } from './clubCalendar.js';

const VISITOR_NOTES = [
  'Golf has been played on the Point since 1893, and visitors are welcome every day. Please call at the Pro Shop 20 minutes before your tee time.',
  'Soft spikes on the course, please, and smart casual dress in the clubhouse. Lockers, towels and the drying room are free to use.',
  'The coast path crosses the 4th and the 9th, where walkers have right of way. Dogs are welcome on a lead.',
  'Parking is free, and the clubhouse is step-free throughout.',
];

const buildRating = (courseRating, slopeRating) => ({ courseRating, slopeRating });

const buildTees = () => [
  {
    name: 'white',
    ...buildRating(73.1, 134),
    frontNine: buildRating(36.7, 136),
    backNine: buildRating(36.4, 132),
  },
  {
    name: 'yellow',
    ...buildRating(71.4, 129),
    frontNine: buildRating(35.8, 131),
    backNine: buildRating(35.6, 127),
  },
  {
    name: 'red',
    ...buildRating(73.2, 127),
    frontNine: buildRating(36.7, 128),
    backNine: buildRating(36.5, 126),
  },
];

export const buildClub = (now) => ({
  name: 'Curlew Point Golf Club',
  timeZone: TIME_ZONE,
  utcOffsets: buildUtcOffsets(now),
  address: 'Lighthouse Road, Saltwick Sands, Northumberland',
  phone: '01632 960418',
  email: 'office@curlewpoint.example',
  visitorNotes: VISITOR_NOTES.join('\n\n'),
  imageUrl: 'media/club.png',
  mapCredit: null,
  courseStatus: {
    condition: 'open',
    note: 'Main greens · Buggies allowed',
    expiresAt: formatNextMidnight(now),
  },
  tees: buildTees(),
});
