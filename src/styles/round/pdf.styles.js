import { colors } from '../../theme/index.js';

const declareFontFace = ({ family, weight, base64 }) => `
  @font-face {
    font-family: ${family};
    font-weight: ${weight};
    font-display: swap;
    src: url(data:font/ttf;base64,${base64});
  }`;

// WebKit lays an A4 landscape page out at about 1052 × 744 px and Chromium at 1123 × 794, so the
// width is fluid and the height stays under the smaller of the two.
const PAGE_RULES = `
  @page { size: A4 landscape; margin: 0; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  html { -webkit-text-size-adjust: none; print-color-adjust: exact; }
  body {
    display: flex;
    flex-direction: column;
    min-height: 730px;
    padding: 32px 40px 0;
    color: ${colors.ink};
    font: 12px/1.3 Inter, -apple-system, Roboto, sans-serif;
    font-variant-ligatures: none;
    overflow-wrap: anywhere;
  }
  p, footer { color: ${colors.inkSecondary}; }
  .legend { display: flex; gap: 18px; margin-top: 12px; color: ${colors.inkSecondary}; }
  .legend > span { display: flex; align-items: center; gap: 6px; }
  .legend .mark { width: 16px; height: 16px; margin: 0; }
  .match-key { margin-left: auto; }
  .notes { margin-top: 6px; font-size: 10.5px; }
  .signatures { display: flex; gap: 28px; margin-top: auto; padding-top: 30px; }
  .signature { flex: 0 1 320px; padding-top: 6px; border-top: 1px solid ${colors.ink}; }
  h3 { font-size: 13px; }
  footer { margin-top: 12px; }`;

const HEADER_RULES = `
  header { display: flex; align-items: center; gap: 16px; margin-bottom: 14px; }
  .logo { flex: none; width: 64px; height: 64px; border-radius: 50%; }
  .logo { background: ${colors.accent}; fill: ${colors.sandStrong}; }
  .club { flex: 1; font-size: 14px; }
  h1 { font: 600 30px/1.2 Fraunces, Georgia, serif; }
  h1.long { font-size: 20px; }
  h2 { font-size: 16px; }
  .result { display: flex; align-items: center; gap: 20px; max-width: 44%; }
  .result { padding: 9px 18px; border-radius: 14px; background: ${colors.sand}; }
  .eyebrow { color: ${colors.sandInk}; font-size: 11px; font-weight: 600; text-transform: uppercase; }
  .figure { color: ${colors.accent}; font-size: 32px; font-weight: 600; white-space: nowrap; }
  .figure small { font-size: 13px; }`;

const TABLE_RULES = `
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 0; border: 1px solid ${colors.border}; }
  th { width: 164px; padding: 0 8px; font-weight: inherit; line-height: 1.15; text-align: left; }
  table:not(.holes-all) th { width: 300px; }
  td { text-align: center; white-space: nowrap; }
  tr { height: 22px; color: ${colors.inkSecondary}; }
  .total { width: 42px; background: ${colors.accentTint}; color: ${colors.ink}; font-weight: 600; }
  table:not(.holes-all) .total { width: 64px; }
  .row-heading { height: 32px; font-weight: 600; }
  .row-heading > * { border-color: ${colors.accent}; }
  .row-heading, .row-heading .total { background: ${colors.accent}; color: ${colors.onAccent}; }
  .row-par, .row-strokes, .row-match { color: ${colors.ink}; font-weight: 600; }
  .row-strokes { height: 38px; }
  .row-strokes .hole { padding-bottom: 5px; font-size: 13px; }
  .row-points { background: ${colors.background}; }
  .row-match { height: 32px; }
  .player-detail { font-weight: 400; white-space: nowrap; }`;

const DENSE_RULES = `
  .dense { padding-top: 24px; font-size: 10.5px; }
  .dense .club { font-size: 11px; }
  .dense h1.long { font-size: 16px; }
  .dense .legend, .dense footer { margin-top: 6px; }
  .dense header { margin-bottom: 10px; }
  .dense h3 { font-size: 11px; }
  .dense tr { height: 15px; }
  .dense .row-heading, .dense .row-match { height: 24px; }
  .dense .row-strokes .hole { padding: 1px 0 3px; }`;

const MARK_RULES = `
  .mark { display: flex; align-items: center; justify-content: center; margin: 0 auto; }
  .mark { width: 24px; height: 24px; border-radius: 4px; }
  .birdie { border-radius: 50%; background: ${colors.accent}; color: ${colors.onAccent}; }
  .bogey { border: 1px solid ${colors.outline}; }
  .double { border: 3px double ${colors.outline}; }
  .dots { display: flex; justify-content: center; gap: 2px; height: 6px; }
  .dot { width: 4px; height: 4px; border: 1px solid ${colors.ink}; border-radius: 50%; }
  .received { background: ${colors.ink}; }
  .standing { padding: 3px; border-radius: 6px; }
  .leader-A { background: ${colors.accentTint}; color: ${colors.accent}; }
  .leader-B { background: ${colors.sand}; color: ${colors.sandInk}; }`;

export const buildPdfStylesheet = (fonts) =>
  [
    ...fonts.map(declareFontFace),
    PAGE_RULES,
    HEADER_RULES,
    TABLE_RULES,
    DENSE_RULES,
    MARK_RULES,
  ].join('');
