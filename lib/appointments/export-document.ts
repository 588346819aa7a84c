import escapeHtml from 'escape-html';
import { EXPORT_LAYOUT, EXPORT_STYLES } from '@/constants/appointment-export';
import type { Schemas } from '../api/types';
import type { DateRange } from '../dates/calendar';
import type { Formatters } from '../dates/formatters';
import { formatCount, joinDetails } from '../text';

const COLUMNS = [
  { name: 'date', heading: 'Date', widthPercent: 12 },
  { name: 'time', heading: 'Time', widthPercent: 12 },
  { name: 'title', heading: 'Title', widthPercent: 19 },
  { name: 'client', heading: 'Client', widthPercent: 16 },
  { name: 'location', heading: 'Location', widthPercent: 18 },
  { name: 'notes', heading: 'Notes', widthPercent: 23 },
] as const;

type TableRow = Record<(typeof COLUMNS)[number]['name'], string>;

interface ExportOptions {
  companyName: string;
  employeeName: string;
  range: DateRange;
  appointments: Schemas['Appointment'][];
  formatters: Formatters;
}

export function buildExportFileName({ employeeName, range }: Pick<ExportOptions, 'employeeName' | 'range'>): string {
  return `Appointments ${employeeName} ${range.from} to ${range.to}.pdf`;
}

export function buildExportHtml({ companyName, employeeName, range, appointments, formatters }: ExportOptions): string {
  const { formatDate, formatTime } = formatters;
  const rows = appointments.map(({ date, start, end, title, kind, clientName, location, notes }) => ({
    date: formatDate(date),
    time: `${formatTime(start)}–${formatTime(end)}`,
    title: kind === 'meeting' ? `${title} (meeting)` : title,
    client: clientName ?? '—',
    location: location || '—',
    notes,
  }));
  const period = `${formatDate(range.from, 'withYear')} – ${formatDate(range.to, 'withYear')}`;
  const summary = joinDetails(period, employeeName, formatCount(rows.length, 'appointment'));

  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${escapeHtml(`Appointments, ${period}`)}</title><style>${EXPORT_STYLES}</style></head>
<body>
<header><p class="company">${escapeHtml(companyName)}</p><h1>Appointments</h1><p>${escapeHtml(summary)}</p></header>
${splitIntoPages(rows).map(renderTable).join('\n')}
</body>
</html>`;
}

function renderTable(rows: TableRow[]): string {
  const headings = COLUMNS.map(({ heading, widthPercent }) => `<th style="width:${widthPercent}%">${heading}</th>`);
  const renderCells = (row: TableRow) => COLUMNS.map(({ name }) => `<td class="${name}">${escapeHtml(row[name])}</td>`);
  const bodyRows = rows.map((row) => `<tr>${renderCells(row).join('')}</tr>`);
  return `<table><thead><tr>${headings.join('')}</tr></thead><tbody>\n${bodyRows.join('\n')}\n</tbody></table>`;
}

/** WebKit does not repeat a `thead` after a page break, so each page gets a table of its own. */
function splitIntoPages(rows: TableRow[]): TableRow[][] {
  const bodyHeight = EXPORT_LAYOUT.pageHeight - getRowHeight(1);
  const pages: TableRow[][] = [];
  let pageRows: TableRow[] = [];
  let remainingHeight = bodyHeight - EXPORT_LAYOUT.titleHeight;
  for (const row of rows) {
    const rowHeight = getRowHeight(estimateLineCount(row));
    if (rowHeight > remainingHeight && pageRows.length > 0) {
      pages.push(pageRows);
      pageRows = [];
      remainingHeight = bodyHeight;
    }
    pageRows.push(row);
    remainingHeight -= rowHeight;
  }
  return [...pages, pageRows];
}

function getRowHeight(lineCount: number): number {
  return lineCount * EXPORT_LAYOUT.lineHeight + 2 * EXPORT_LAYOUT.cellPadding + 1;
}

function estimateLineCount(row: TableRow): number {
  const { pageWidth, cellPadding, averageCharacterWidth } = EXPORT_LAYOUT;
  const cellLineCounts = COLUMNS.map(({ name, widthPercent }) => {
    const lineLength = ((pageWidth * widthPercent) / 100 - 2 * cellPadding) / averageCharacterWidth;
    return row[name].split('\n').reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / lineLength)), 0);
  });
  return Math.max(...cellLineCounts);
}
