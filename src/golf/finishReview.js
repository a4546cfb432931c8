import { SIDES } from './constants.js';
import { scoreStoredRound } from './storedRound.js';

function listIncompleteHoles(round) {
  const { players, match } = scoreStoredRound({ ...round, status: 'finished' });
  return players[0].holes.flatMap(({ number }, index) => {
    const playerIds = players.filter(({ holes }) => !holes[index].isPlayed).map(({ id }) => id);
    const matchHole = match?.holes[index];
    const isHalved =
      matchHole?.outcome === 'halved' && matchHole.unscoredSides.length === SIDES.length;
    return playerIds.length > 0 ? { firstHole: number, lastHole: number, playerIds, isHalved } : [];
  });
}

const continuesGap = (gap, hole) =>
  hole.firstHole === gap.lastHole + 1 &&
  hole.isHalved === gap.isHalved &&
  hole.playerIds.join() === gap.playerIds.join();

/**
 * What to check before `round` is finished. `gaps` are runs of holes that the same players have not
 * scored; `questions` are the holes that count in the match and have a score for one side only.
 */
export function reviewRound(round) {
  const gaps = [];
  for (const hole of listIncompleteHoles(round)) {
    const lastGap = gaps.at(-1);
    if (lastGap && continuesGap(lastGap, hole)) lastGap.lastHole = hole.lastHole;
    else gaps.push(hole);
  }
  const questions = (scoreStoredRound(round).match?.holes ?? [])
    .filter((hole) => hole.unscoredSides.length === 1)
    .map((hole) => ({ hole: hole.number, unscoredSide: hole.unscoredSides[0] }));
  return { gaps, questions };
}
