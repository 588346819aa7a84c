const MAX_ROW_COUNT = 50_000;
/** How many filled rows are searched for the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;
export const TOO_MUCH_DATA_MESSAGE = 'This file holds too much data to read. Split it into smaller files.';

/** The file cannot be read as a table. Users see `message`. */
export class SpreadsheetError extends Error {}

/** What to look for in a file. */
export interface TableLayout {
  /** Chooses among the sheets of a workbook. */
  title: string;
  /** `names` are the accepted headers, in order of preference. */
  columns: { field: string; names: string[]; isKey: boolean }[];
}

/** A row with at least one filled cell, numbered as a spreadsheet program shows it. */
export interface SourceRow {
  rowNumber: number;
  cells: unknown[];
}

export interface TableRow {
  rowNumber: number;
  /** The filled cells, by field. */
  cells: Record<string, string>;
  /** A CSV row with more cells than the header has an unquoted delimiter, which shifts its values. */
  hasExcessCells: boolean;
}

export interface Table {
  rows: TableRow[];
  /** The header as the file spells it, by field. */
  headers: Record<string, string>;
  ignoredHeaders: string[];
  /** The fields with a cell that the workbook stores as a number. */
  numericFields: string[];
}

/** Removes what spreadsheets add around a value: invisible characters, and the `="007"` and `'007` text markers. */
export function toCellText(cell: unknown): string {
  const text = cell instanceof Date ? cell.toISOString().slice(0, 'YYYY-MM-DD'.length) : String(cell ?? '');
  return text
    .normalize()
    .replaceAll(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replaceAll(/[\u00a0\u202f]/g, ' ')
    .replaceAll(/\r\n?/g, '\n')
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+=@-])/, '');
}

export function assertRowCountWithinLimit(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new SpreadsheetError('This file has more than 50,000 rows. Split it into smaller files.');
  }
}

export function hasFilledCell(cells: unknown[]): boolean {
  return cells.some((cell) => toCellText(cell) !== '');
}

/** Equal for `E-mail`, `email` and ` E_MAIL * `. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/[^\p{L}\p{N}]/gu, '');
}
