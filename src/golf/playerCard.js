import { sumBy, sumPar } from './arithmetic.js';
import { HOLES_PER_NINE } from './constants.js';
import { allocateStrokes } from './playingHandicap.js';

/** `strokes` is undefined for a hole not entered and null for a pick-up. */
function scoreHole({ number, par, strokeIndex }, strokes, strokesReceived, matchStrokes) {
  const isPlayed = strokes !== undefined;
  const isHoledOut = isPlayed && strokes !== null;
  const net = isHoledOut ? strokes - strokesReceived : null;
  const points = isHoledOut ? Math.max(0, par + 2 - net) : 0;
  return {
    number,
    par,
    strokeIndex,
    isPlayed,
    isPickUp: strokes === null,
    strokes: strokes ?? null,
    toPar: isHoledOut ? strokes - par : null,
    strokesReceived,
    net,
    points: isPlayed ? points : null,
    matchStrokes,
    matchNet: isHoledOut ? strokes - matchStrokes : null,
  };
}

/** Totals over the played holes among `holes`. A pick-up makes gross, net and toPar null. */
export function sumHoles(holes) {
  const playedHoles = holes.filter((hole) => hole.isPlayed);
  const isNoReturn = playedHoles.some((hole) => hole.isPickUp);
  const gross = isNoReturn ? null : sumBy(playedHoles, (hole) => hole.strokes);
  return {
    holesPlayed: playedHoles.length,
    gross,
    net: isNoReturn ? null : sumBy(playedHoles, (hole) => hole.net),
    toPar: isNoReturn ? null : gross - sumPar(playedHoles),
    points: sumBy(playedHoles, (hole) => hole.points),
  };
}

/** `player` carries its `holes`, `playingHandicap` and `matchHandicap`. */
export function scorePlayerCard(player, scores, handicapHoleCount) {
  const strokesByHole = new Map();
  for (const score of scores) {
    if (score.playerId === player.id) strokesByHole.set(score.hole, score.strokes);
  }
  const strokesReceived = allocateStrokes(player.playingHandicap, player.holes, handicapHoleCount);
  const matchStrokes = allocateStrokes(player.matchHandicap, player.holes, handicapHoleCount);
  const holes = player.holes.map((hole, index) =>
    scoreHole(hole, strokesByHole.get(hole.number), strokesReceived[index], matchStrokes[index]),
  );
  const totals = sumHoles(holes);
  return {
    ...player,
    ...totals,
    isComplete: totals.holesPlayed === holes.length,
    holes,
    frontNine: sumHoles(holes.filter((hole) => hole.number <= HOLES_PER_NINE)),
    backNine: sumHoles(holes.filter((hole) => hole.number > HOLES_PER_NINE)),
  };
}
