import { getScoreType } from '../../golf/index.js';
import {
  listCourseRows,
  listLengthRows,
  listMatchRows,
  listNines,
  listPlayerRows,
} from '../cardTable.helper.js';
import { describeProgress } from '../roundText.helper.js';
import { html } from './markup.helper.js';

const TOTAL_COLUMNS = [
  { key: 'total', label: 'Total' },
  { key: 'net', label: 'Net' },
];

export const renderMark = (toPar, text) =>
  html`<span class="mark ${getScoreType(toPar)}">${text}</span>`;

function renderScore({ isPlayed, isPickUp, strokes, toPar, matchStrokes }) {
  const dotClass = matchStrokes > 0 ? 'dot received' : 'dot';
  const dots = Array.from(
    { length: Math.abs(matchStrokes) },
    () => html`<i class="${dotClass}"></i>`,
  );
  const score = isPickUp ? '–' : isPlayed && renderMark(toPar, strokes);
  return html`<div class="dots">${dots}</div>
    ${score}`;
}

function renderCell(row, hole) {
  const cell = row.cells[hole];
  if (row.kind === 'strokes') return renderScore(cell);
  if (row.kind === 'match') {
    return cell && html`<span class="standing leader-${cell.leader ?? 'none'}">${cell.text}</span>`;
  }
  return cell;
}

const renderPlayerDetails = (card) =>
  [card.side && `Side ${card.side}`, describeProgress(card)].map(
    (detail) => detail && html` <span class="player-detail">· ${detail}</span>`,
  );

function renderRow(row, columns) {
  const cells = columns.map(({ key, hole }) =>
    hole
      ? html`<td class="hole">${renderCell(row, hole)}</td>`
      : html`<td class="total">${row.totals[key]}</td>`,
  );
  return html`<tr class="row-${row.kind}">
    <th>${row.label}${row.card && renderPlayerDetails(row.card)}</th>
    ${cells}
  </tr>`;
}

export function renderCardTable(round, distanceUnit) {
  const rows = [
    ...listLengthRows(round, distanceUnit),
    ...listCourseRows(round),
    ...listPlayerRows(round),
    ...listMatchRows(round),
  ];
  const nineColumns = listNines(round).flatMap(({ key, label, holeNumbers }) => [
    ...holeNumbers.map((hole) => ({ hole, label: hole })),
    { key, label },
  ]);
  const columns = [...nineColumns, ...TOTAL_COLUMNS];
  const headings = columns.map(
    ({ hole, label }) => html`<td class="${hole ? 'hole' : 'total'}">${label}</td>`,
  );

  return html`<table class="holes-${round.holeSet}">
    <tr class="row-heading">
      <th>Hole</th>
      ${headings}
    </tr>
    ${rows.map((row) => renderRow(row, columns))}
  </table>`;
}
