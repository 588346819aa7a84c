import escapeHtml from 'escape-html';
import { PHOTO_REPORT_STYLES } from '@/constants/photo-report';
import type { Schemas } from '../api/types';
import { PHOTO_TAG_LABELS } from '../callouts/local-callout';
import { formatCount } from '../text';

const PHOTOS_PER_ROW = 2;

export interface PhotoReport {
  company: Pick<Schemas['Company'], 'name' | 'address'>;
  title: string;
  clientName: string | null;
  address: string;
  /** The dates of the job or callout, and the date of issue, as they are printed. */
  datesText: string;
  issueDateText: string;
  /** In print order. */
  callouts: Schemas['Callout'][];
  /** Data URIs by photo id. */
  imagesById: Record<string, string>;
  formatInstant(instant: string): string;
}

export function buildReportHtml(report: PhotoReport): string {
  const { company, title, clientName, address, datesText, issueDateText, callouts } = report;
  const photos = callouts.flatMap((callout) => callout.photos);
  const renderPhoto = (photo: Schemas['Photo']) => renderFigure(report, photo, photos.indexOf(photo) + 1);
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(title)}</title>
  <style>${PHOTO_REPORT_STYLES}</style>
</head>
<body>
  <header>
    <div><strong>${escapeHtml(company.name)}</strong><span class="muted">${escapeHtml(company.address)}</span></div>
    <div class="kind">
      <strong>Photo report</strong>
      <span class="muted">${formatCount(photos.length, 'photo')} · Issued ${escapeHtml(issueDateText)}</span>
    </div>
  </header>
  <h1>${escapeHtml(title)}</h1>
  <dl>${renderFact('Client', clientName)}${renderFact('Site', address)}${renderFact('Date', datesText)}</dl>
  ${callouts.map((callout) => renderCallout(report, callout, renderPhoto)).join('')}
</body>
</html>`;
}

function renderFact(label: string, value: string | null): string {
  return value ? `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>` : '';
}

function renderCallout(
  { formatInstant }: PhotoReport,
  { createdAt, authorName, urgent, comments, photos }: Schemas['Callout'],
  renderPhoto: (photo: Schemas['Photo']) => string,
): string {
  const rows = [];
  for (let index = 0; index < photos.length; index += PHOTOS_PER_ROW) {
    rows.push(
      `<div class="row">${photos
        .slice(index, index + PHOTOS_PER_ROW)
        .map(renderPhoto)
        .join('')}</div>`,
    );
  }
  return `<section>
    <h2>${escapeHtml(`${formatInstant(createdAt)} · ${authorName}`)}${urgent ? ' · <span class="urgent">Urgent</span>' : ''}</h2>
    ${comments ? `<p class="comments">${escapeHtml(comments)}</p>` : ''}
    ${rows.join('')}
  </section>`;
}

function renderFigure(
  { imagesById, formatInstant }: PhotoReport,
  { id, caption, tag, takenAt }: Schemas['Photo'],
  photoNumber: number,
): string {
  const tagHtml = tag ? `<b class="${tag}">${PHOTO_TAG_LABELS[tag]}</b> ` : '';
  return `<figure>
    <img src="${imagesById[id]}" alt="">
    <figcaption>
      ${tagHtml}${escapeHtml(caption)}
      <span class="muted">Photo ${photoNumber} · ${escapeHtml(formatInstant(takenAt))}</span>
    </figcaption>
  </figure>`;
}
