const PROFESSIONAL = { author: 'Fiona Kerr', authorRole: 'Head Professional' };

// Rows of [id, title, body].
const GENERAL_TIPS = [
  [
    'wind',
    "When it's breezy, swing easy",
    'A harder swing adds spin and the ball climbs. Take two more clubs, grip down and finish low.',
  ],
  [
    'putter',
    'Putt from everywhere',
    'The turf around our greens is tight and true. From 20 yards out, your worst putt will usually finish closer than your worst chip.',
  ],
  [
    'pot-bunkers',
    'Out first, forward second',
    'In a pot bunker, look at the lip before you look at the flag. If you doubt you can clear it, play out sideways.',
  ],
  [
    'run',
    'Play to the front yardage',
    'A mid-iron runs 10 to 15 yards on these greens, and more downwind. Club for the front and let the ground do the rest.',
  ],
  [
    'provisional',
    'Gorse keeps what it catches',
    'If your ball heads for the bushes, play a provisional. It saves a long walk back, and your trousers.',
  ],
];

// Rows of [title, body], in hole order.
const HOLE_TIPS = [
  [
    'Start down the left',
    'Both fairway bunkers are on the right. From the left half you can run the ball on.',
  ],
  [
    "Don't cut the corner",
    'Two bunkers guard the inside of the turn. Drive to the right half and accept a longer second.',
  ],
  [
    'Aim for the middle',
    'There is sand on three sides and the beach to the right. Ignore the flag and take two putts.',
  ],
  ['Play it as three shots', 'The beach runs all down the right. Lay up left, a full wedge out.'],
  [
    'Five is a good score',
    'It bends right, round the bay. Drive well left of the corner bunkers and come in from there.',
  ],
  [
    'Leave the driver',
    'The fairway pinches at the turn. Stay short of the bunkers and it is only a short iron in.',
  ],
  [
    'Take one more club',
    'The sea breeze holds the ball up. Once over the burn, there is still sand short on both sides.',
  ],
  [
    'Left of the lighthouse',
    'Both bunkers and the beach are on the right. The left half of the green is wide open.',
  ],
  [
    'Follow the shore',
    'The hole keeps turning left. Lay up short of the bunker in the middle, 80 yards from the green.',
  ],
  [
    'Count the carry',
    'The burn crosses 65 yards short of the green. From the rough, lay up and pitch over.',
  ],
  [
    'Long is dry',
    'The pool takes anything short or left. Club for the back of the green and swing smoothly.',
  ],
  [
    'Stay left at the turn',
    'Three bunkers line the short cut on the right. The green is deep, so let a long second run up.',
  ],
  [
    'Right, then left',
    'The hole bends twice. Drive to the right half, then lay up on the left to open the green.',
  ],
  [
    'Carry the Spectacles',
    'The twin bunkers look greenside but are 50 yards short. Trust the yardage, not your eyes.',
  ],
  [
    'Tempting, but think',
    'Downwind you can fly the corner bunkers on the right. On any other day, play an iron to the left.',
  ],
  [
    'Flight it low',
    'Five pots ring our smallest green. Take an extra club and make a three-quarter swing.',
  ],
  [
    'Decide at the burn',
    'It crosses 130 yards from the green. Go over from a good lie; from any other, stay short.',
  ],
  [
    'Keep right for home',
    'The burn runs up the left, then cuts across. Drive right of centre and take plenty of club.',
  ],
];

export const buildTips = () => [
  ...GENERAL_TIPS.map(([id, title, body]) => ({
    id,
    holeNumber: null,
    title,
    body,
    ...PROFESSIONAL,
  })),
  ...HOLE_TIPS.map(([title, body], index) => ({
    id: `hole-${index + 1}`,
    holeNumber: index + 1,
    title,
    body,
    ...PROFESSIONAL,
  })),
];
