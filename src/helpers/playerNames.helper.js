import { SIDES } from '../golf/index.js';
import { joinWords } from './roundText.helper.js';

const MAX_SIDE_NAME_LENGTH = 26;
// The grid's name column shows a name of this length whole, and cuts a longer one to the prefix.
const GRID_NAME_LENGTH = 7;
const GRID_PREFIX_LENGTH = 5;

const splitName = (name) => name.trim().split(/\s+/);
const getInitial = ([initial]) => initial;
const getFirstName = (name) => splitName(name)[0];
const getInitials = (name) => splitName(name).map(getInitial).join('');
const getGridPrefix = (name) => name.slice(0, GRID_PREFIX_LENGTH);

function getFirstNameAndInitial(name) {
  const [firstName, ...otherNames] = splitName(name);
  return otherNames.length > 0 ? `${firstName} ${getInitial(otherNames.at(-1))}` : firstName;
}

/** `shortenName` applied to the player's name, or null if that is also another player's. */
function findUniqueName(round, playerId, shortenName) {
  const shortName = shortenName(round.players.find(({ id }) => id === playerId).name);
  const isShared = round.players.some(
    ({ id, name }) => id !== playerId && shortenName(name) === shortName,
  );
  return isShared ? null : shortName;
}

/** The shortest of "Ann", "Ann L" and the full name that no other player on the card shares. */
export const getShortName = (round, playerId) =>
  findUniqueName(round, playerId, getFirstName) ??
  findUniqueName(round, playerId, getFirstNameAndInitial) ??
  round.players.find(({ id }) => id === playerId).name;

/** The short name, or initials where two names would be cut to the same text. */
export function getGridName(round, playerId) {
  const shortName = getShortName(round, playerId);
  if (shortName.length <= GRID_NAME_LENGTH) return shortName;
  if (findUniqueName(round, playerId, getGridPrefix)) return shortName;
  const playerNumber = round.players.findIndex(({ id }) => id === playerId) + 1;
  return (
    findUniqueName(round, playerId, getInitials) ?? `${getInitials(shortName)} ${playerNumber}`
  );
}

export const formatPlayerNames = (round, playerIds) =>
  joinWords(playerIds.map((id) => getShortName(round, id)));

function joinSideNames(round, side) {
  const playerIds = round.players.filter((player) => player.side === side).map(({ id }) => id);
  return formatPlayerNames(round, playerIds);
}

/** "Ann & Ben", or "Side A" when either side's names would crowd out the result. */
export function formatSideName(round, side) {
  const isTooLong = SIDES.some(
    (anySide) => joinSideNames(round, anySide).length > MAX_SIDE_NAME_LENGTH,
  );
  return isTooLong ? `Side ${side}` : joinSideNames(round, side);
}

export const isSameName = (name, otherName) => name.toLowerCase() === otherName.toLowerCase();
