import { PALETTES } from './theme';

const { text, secondaryText, separator, accent, accentFill, success, danger, background } = PALETTES.light;

/** Two photos a row, and three rows on an A4 page. A row never splits, and a photo is fitted into its frame, never cropped. */
export const PHOTO_REPORT_STYLES = `
  @page { size: A4; margin: 40pt; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${text}; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; gap: 16pt; padding-bottom: 8pt; border-bottom: 2pt solid ${accentFill}; }
  header strong { display: block; font-size: 14pt; }
  header .kind { flex: none; text-align: right; }
  h1 { margin-top: 14pt; font-size: 19pt; line-height: 1.2; }
  h2 { margin-top: 14pt; padding-top: 10pt; border-top: 1pt solid ${separator}; font-size: 11pt; break-after: avoid; }
  dl { display: flex; gap: 24pt; margin-top: 8pt; }
  dt, .muted { font-size: 8.5pt; font-weight: 400; color: ${secondaryText}; }
  .comments { margin-top: 3pt; white-space: pre-wrap; }
  .comments + .row { break-before: avoid; }
  .row { padding-top: 10pt; font-size: 0; break-inside: avoid; page-break-inside: avoid; }
  figure { display: inline-block; width: 48.75%; vertical-align: top; font-size: 9.5pt; }
  figure + figure { margin-left: 2.4%; }
  img { display: block; width: 100%; height: 186pt; object-fit: contain; background: ${background}; }
  figcaption { margin-top: 4pt; }
  figcaption .muted { display: block; }
  .before { color: ${accent}; }
  .after { color: ${success}; }
  .urgent { color: ${danger}; }
`;
