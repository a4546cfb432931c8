import { SCORE_LEGEND } from '../../constants/round.constants.js';
import { FORMAT_NAMES, formatPlayingHandicap, scoreStoredRound } from '../../golf/index.js';
import { buildPdfStylesheet } from '../../styles/round/pdf.styles.js';
import { describeResult, listResultNotes } from '../roundResult.helper.js';
import {
  describeHoles,
  describeIndex,
  describeTees,
  formatRoundDate,
} from '../roundText.helper.js';
import { capitalise, joinDetails } from '../text.helper.js';
import { html, trustMarkup } from './markup.helper.js';
import { renderCardTable, renderMark } from './pdfTable.helper.js';

const MAX_FILE_STEM_LENGTH = 60;
const LONG_CLUB_NAME_LENGTH = 28;

// The blades of the Marram mark.
const MARK_PATHS = [
  'M-5 0Q-2.95-12.35-13-19Q-1.85-10.45-2.6 0Z',
  'M-3.5 0Q-1.9-18.2-6-28Q-.1-15.4-1.1 0Z',
  'M-2 0Q-.55-22.1 3-34Q2.15-18.7.4 0Z',
  'M-.5 0Q.65-18.85 11-29Q4.15-15.95 1.9 0Z',
  'M1 0Q1.85-13.65 19-21Q6.15-11.55 3.4 0Z',
  'M2.5 0Q2.6-7.15 24-11Q7.4-6.05 4.9 0Z',
];

function renderHeader(round) {
  const { eyebrow, title, detail, figure, unit } = describeResult(round);
  const subtitle = joinDetails([
    formatRoundDate(round.date, 'dddd D MMMM YYYY'),
    describeTees(round),
    FORMAT_NAMES[round.format],
    describeHoles(round),
  ]);
  return html`<header>
    <svg class="logo" viewBox="-27 -49 64 64">
      ${MARK_PATHS.map((path) => html`<path d="${path}" />`)}
    </svg>
    <div class="club">
      <h1 class="${round.clubName.length > LONG_CLUB_NAME_LENGTH && 'long'}">${round.clubName}</h1>
      <p>${subtitle}</p>
    </div>
    <div class="result">
      <div>
        <p class="eyebrow">${eyebrow}</p>
        <h2>${title}</h2>
        <p>${detail}</p>
      </div>
      ${figure && html`<p class="figure">${figure} <small>${unit}</small></p>`}
    </div>
  </header>`;
}

function renderLegend(round) {
  const { players, match } = scoreStoredRound(round);
  const givesStrokes = players.some((card) => card.holes.some((hole) => hole.matchStrokes < 0));
  return html`<div class="legend">
    ${SCORE_LEGEND.map(({ toPar, label }) => html`<span>${renderMark(toPar, '')} ${label}</span>`)}
    <span>– Pick-up</span>
    <span><i class="dot received"></i> Shot received</span>
    ${givesStrokes && html`<span><i class="dot"></i> Shot given back</span>`}
    ${match && html`<span class="match-key">AS: all square · A2: side A is 2 up</span>`}
  </div>`;
}

function renderSignature(card, round) {
  const details = joinDetails([
    describeIndex(card),
    `Playing handicap ${formatPlayingHandicap(card.playingHandicap)}`,
    round.options.isOffLowest && `Match strokes ${card.matchHandicap}`,
    round.tees.length > 1 && capitalise(`${card.tee} tees`),
  ]);
  return html`<div class="signature">
    <h3>Signed, ${card.name}</h3>
    <p>${details}</p>
  </div>`;
}

/** One self-contained A4 landscape page. `fonts` is `[{ family, weight, base64 }]`. */
export function buildRoundHtml(round, { distanceUnit = 'yards', fonts = [] } = {}) {
  const signatures = scoreStoredRound(round).players.map((card) => renderSignature(card, round));
  // Each extra tee can add three rows, so the page tightens to stay on one sheet.
  const density = round.tees.length > 1 ? 'dense' : 'spacious';
  const style = trustMarkup(`<style>${buildPdfStylesheet(fonts)}</style>`);
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${round.clubName} scorecard, ${formatRoundDate(round.date, 'D MMMM YYYY')}</title>
        ${style}
      </head>
      <body class="${density}">
        ${renderHeader(round)}
        <main>${renderCardTable(round, distanceUnit)} ${renderLegend(round)}</main>
        <p class="notes">${listResultNotes(round).join(' ')}</p>
        <div class="signatures">${signatures}</div>
        <footer>Scored with Marram</footer>
      </body>
    </html>`.text;
}

/** "{club} 2027-06-12.pdf", without the characters that file systems or file URIs reserve. */
export function getRoundPdfName({ clubName, date }) {
  const safeName = clubName.replace(/[\0-\x20/\\:*?"<>|#%.^`[\]{}]+/g, ' ');
  const stem = [...safeName].slice(0, MAX_FILE_STEM_LENGTH).join('').trim();
  return `${stem || 'Scorecard'} ${date}.pdf`;
}
