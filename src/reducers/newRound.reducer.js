import { HOLE_SETS, MAX_PLAYER_COUNT } from '../golf/index.js';

// A setup is createRound's first argument, less the id and time. A player's `tee` is null while
// they follow the group's.

/** Until the user picks sides, the first half of the list plays the second. */
function setPlayers(setup, players) {
  if (setup.areSidesChosen) return { ...setup, players };
  const getSide = (index) => (index < players.length / 2 ? 'A' : 'B');
  return {
    ...setup,
    players: players.map((player, index) => ({ ...player, side: getSide(index) })),
  };
}

function addPlayer(setup, { player }) {
  const { players } = setup;
  if (players.length >= MAX_PLAYER_COUNT) return setup;
  const sideACount = players.filter(({ side }) => side === 'A').length;
  const smallerSide = sideACount > players.length / 2 ? 'B' : 'A';
  return setPlayers(setup, [...players, { ...player, side: smallerSide }]);
}

const updatePlayer = (setup, { index, changes }) => ({
  ...setup,
  players: setup.players.map((player, playerIndex) =>
    playerIndex === index ? { ...player, ...changes } : player,
  ),
});

/** Restores the players and sides of `group`, keeping the owner's present name and index. */
function repeatGroup(setup, { group }) {
  const owner = setup.players.find((player) => player.isOwner);
  const players = group.map((player) =>
    player.isOwner && owner ? { ...owner, side: player.side } : player,
  );
  return { ...setup, players, areSidesChosen: true };
}

const HANDLERS = {
  addPlayer,
  updatePlayer,
  repeatGroup,
  removePlayer: (setup, { index }) =>
    setPlayers(
      setup,
      setup.players.filter((_, playerIndex) => playerIndex !== index),
    ),
  setSide: (setup, { index, side }) =>
    updatePlayer({ ...setup, areSidesChosen: true }, { index, changes: { side } }),
  setFields: (setup, { changes }) => ({ ...setup, ...changes }),
  setHoleSet: (setup, { holeSet }) => ({
    ...setup,
    holeSet,
    startHole: HOLE_SETS[holeSet].firstHole,
  }),
  setOptions: (setup, { changes }) => ({ ...setup, options: { ...setup.options, ...changes } }),
};

export const newRoundReducer = (setup, action) => HANDLERS[action.type](setup, action);
