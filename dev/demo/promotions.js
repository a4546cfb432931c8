import { formatRelativeTime } from './clubCalendar.js';

// Sorted by `lastDay`. Days are offsets from today, and the first paragraph is the card's text.
const PROMOTIONS = [
  {
    id: 'waterproofs-sale',
    title: 'A third off waterproofs',
    illustration: 'umbrella',
    firstDay: -24,
    lastDay: -3,
    paragraphs: [
      'Jackets, trousers and umbrellas in the Pro Shop.',
      'We are making room for new stock, so everything on the rail by the door is a third off while it lasts.',
    ],
  },
  {
    id: 'twilight-golf',
    title: 'Twilight golf for £45',
    illustration: 'dusk',
    firstDay: -12,
    lastDay: 8,
    paragraphs: [
      'Tee off late and play until the light goes.',
      'The wind drops, the shadows pick out every ripple in the fairways, and you may well have the links to yourself. The twilight rate starts four hours before sunset and covers as many holes as you can fit in.',
      'Call the Pro Shop on 01632 960419 for a time, up to two days ahead. The usual green fee is £95.',
    ],
  },
  {
    id: 'club-hire',
    title: 'Half-price club hire',
    illustration: 'bag',
    firstDay: -20,
    lastDay: 17,
    paragraphs: [
      'A full set and a trolley for £15 with any green fee.',
      "Travelling light? We have men's, women's and junior sets, right- and left-handed. Each comes with a sleeve of balls to keep, or to leave in the gorse.",
      'Tell the Pro Shop what you need the day before, and your clubs will be waiting by the 1st tee.',
    ],
  },
  {
    id: 'afternoon-tea',
    title: 'Afternoon tea for two',
    illustration: 'tea',
    firstDay: -5,
    lastDay: 26,
    paragraphs: [
      'Warm scones and a sea view, £32 for two.',
      'Finger sandwiches, scones with clotted cream and bramble jam, three small cakes and as much tea as you like. You need not play golf to join us.',
      "Served in the bay window of the Spike Bar from 14:30 to 16:30. With a day's notice we can make it vegan or gluten-free.",
    ],
  },
  {
    id: 'four-ball',
    title: 'Four play, three pay',
    illustration: 'fourBall',
    firstDay: -9,
    lastDay: 40,
    paragraphs: [
      'Bring three friends and your round is on us.',
      'A four-ball is £285 instead of £380, with coffee and a breakfast roll each in the Spike Bar before you go out.',
      'Available Monday to Friday, for one tee time per group. Book with the Pro Shop on 01632 960419.',
    ],
  },
  {
    id: 'stay-and-play',
    title: 'Stay at the lighthouse',
    illustration: 'lighthouse',
    firstDay: -2,
    lastDay: 61,
    paragraphs: [
      'One night, dinner and two rounds from £210.',
      "The old keeper's cottage stands behind the 8th green, with the sea on three sides. It sleeps four in two twin rooms, and has a wood stove and somewhere to dry your shoes.",
      'The price is per person, with two sharing, and includes breakfast. Call the office on 01632 960418 for dates.',
    ],
  },
  {
    id: 'range-balls',
    title: 'Warm up for free',
    illustration: 'range',
    firstDay: 14,
    lastDay: 75,
    paragraphs: [
      'A basket of 50 range balls with every green fee.',
      'To mark the opening of our new grass practice tee, your warm-up is on the house. Collect a token from the Pro Shop when you check in.',
    ],
  },
];

export const buildPromotions = (now) =>
  PROMOTIONS.map(({ id, title, illustration, firstDay, lastDay, paragraphs }) => ({
    id,
    title,
    body: paragraphs.join('\n\n'),
    imageUrl: `media/${illustration}.png`,
    startsAt: formatRelativeTime(now, firstDay, '00:00'),
    endsAt: formatRelativeTime(now, lastDay, '23:59'),
  }));
