import { EVENT_DEFINITIONS } from './eventDefinitions.js';

const GUEST_NAMES = [
  'Hannah Adeyemi',
  'Callum Brodie',
  'Tom Ellis',
  'Mei Lawson',
  'Isla Reid',
  'Priya Shah',
  'Owen Pryce',
  'Sara Lindqvist',
  'David Okafor',
  'Margaret Charlton',
  'Niall Doherty',
  'Farah Malik',
  'Graham Robson',
  'Eleanor Voss',
  'Marek Nowak',
  'Judith Armstrong',
  'Lewis Tait',
  'Carmen Ortega',
  'Hugh Fenwick',
  'Bethan Rees',
  'Kenji Mori',
  'Rosie Milburn',
  'Anil Kapadia',
];

const PARTY_SIZE_CYCLE = [2, 3, 1, 4, 2, 4, 2, 3];

// By event id: the notes of its first confirmed bookings, in order.
const NOTES = {
  'open-stableford': ['An early start if possible, please.', '', 'I will need a buggy.'],
  'shore-walk': ['May we bring a quiet spaniel?'],
  'short-game-clinic': ['One of us is left-handed and needs to borrow a wedge.'],
  'whisky-tasting': ['One driver, so miniatures please.', '', 'No blue cheese, thank you.'],
  'harbour-supper': [
    'One shellfish allergy.',
    'Arriving about 19:15.',
    '',
    'A birthday: could you bring the cake at 21:00?',
    'Room for a wheelchair, please.',
  ],
  'playing-lesson': ['We play off 16 and 24.'],
  'family-putting': ['One adult and a six-year-old.', 'The twins are nine.'],
  ceilidh: ['', 'Two vegan suppers, please.'],
};

// By event id: the party sizes on its waiting list, first in line first.
const WAITING_PARTY_SIZES = { 'whisky-tasting': [2, 1] };

function splitIntoParties({ capacity, placesLeft, maxPartySize }) {
  const partySizes = [];
  let remainingCount = capacity - placesLeft;
  while (remainingCount > 0) {
    const nextSize = PARTY_SIZE_CYCLE[partySizes.length % PARTY_SIZE_CYCLE.length];
    const partySize = Math.min(nextSize, maxPartySize, remainingCount);
    partySizes.push(partySize);
    remainingCount -= partySize;
  }
  return partySizes;
}

function listParties({ id: eventId, places }) {
  const confirmed = splitIntoParties(places).map((partySize, index) => ({
    eventId,
    partySize,
    note: NOTES[eventId]?.[index] ?? '',
    status: 'confirmed',
  }));
  const pending = (WAITING_PARTY_SIZES[eventId] ?? []).map((partySize) => ({
    eventId,
    partySize,
    note: '',
    status: 'pending',
  }));
  return [...confirmed, ...pending];
}

function assignGuest(party, index) {
  const name = GUEST_NAMES[index % GUEST_NAMES.length];
  return { ...party, name, email: `${name.toLowerCase().replace(' ', '.')}@example.com` };
}

/** In booking order. Each event's confirmed parties add up to `capacity - placesLeft`. */
export const DEMO_BOOKINGS = EVENT_DEFINITIONS.flatMap(listParties).map(assignGuest);
