import { hasEvenSides, MAX_NAME_LENGTH } from '../golf/index.js';
import { isSameName } from './playerNames.helper.js';

const MAX_RECENT_PARTNERS = 8;

/** What New Round remembers between rounds. */
export const EMPTY_SETUP_HISTORY = {
  format: 'stableford',
  options: { isCourseRated: false, isOffLowest: false },
  owner: null,
  lastGroup: [],
  partners: [],
};

/** Counts code points, as the player form does, so a surrogate pair is never split. */
const truncateName = (name) => [...name].slice(0, MAX_NAME_LENGTH).join('').trim();

/** The profile's details, or else those last entered for the owner. */
export const buildOwner = (profile, history) => ({
  name: truncateName(profile.name) || (history.owner?.name ?? ''),
  handicapIndex: profile.handicapIndex ?? history.owner?.handicapIndex ?? null,
  tee: history.owner?.tee ?? null,
  side: 'A',
  isOwner: true,
});

export const buildInitialSetup = ({ owner, history, today, teeName }) => ({
  date: today,
  tee: teeName,
  format: history.format,
  holeSet: 'all',
  startHole: 1,
  options: history.options,
  players: [owner],
  areSidesChosen: false,
});

const isOnCard = (players, { name }) => players.some((player) => isSameName(player.name, name));

export function addToSetupHistory(history, { format, options, players }) {
  const partners = [
    ...players.filter((player) => !player.isOwner),
    ...history.partners.filter((partner) => !isOnCard(players, partner)),
  ];
  return {
    format,
    options,
    owner: players.find((player) => player.isOwner) ?? history.owner,
    lastGroup: players.length > 1 ? players : history.lastGroup,
    partners: partners.slice(0, MAX_RECENT_PARTNERS),
  };
}

/** The players who can be added with one tap: the owner if removed, then recent partners. */
export function listSuggestedPlayers({ players }, owner, history) {
  const canAddOwner = !players.some((player) => player.isOwner);
  const candidates = canAddOwner ? [owner, ...history.partners] : history.partners;
  return candidates.filter((candidate) => !isOnCard(players, candidate));
}

/** Whether leaving would lose a partner's name that was typed rather than remembered. */
export const hasTypedPartner = ({ players }, history) =>
  players.some((player) => !player.isOwner && !isOnCard(history.partners, player));

/** Why these players cannot play a match, or null. */
export function findSidesProblem({ format, players }) {
  if (format !== 'match' || hasEvenSides(players)) return null;
  const remedies = {
    1: 'Add an opponent.',
    2: 'Put one player on each side.',
    3: 'Add a fourth player, or remove one.',
    4: 'Put two players on each side.',
  };
  return `Match play is 1 v 1 or 2 v 2. ${remedies[players.length]}`;
}
