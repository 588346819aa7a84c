import {
  HEADER_SEARCH_ROW_COUNT,
  SpreadsheetError,
  assertRowCountWithinLimit,
  hasFilledCell,
  normalizeLabel,
  toCellText,
  type SourceRow,
  type Table,
  type TableLayout,
} from './table.ts';

interface Header {
  rowNumber: number;
  labels: string[];
  /** The layout's columns that the row names, with the indexes of the cells that name each. */
  matches: { field: string; indexes: number[] }[];
  missingKeyNames: string[];
}

/** The first of the top rows that names the most columns. Rows above it are titles. */
export function findHeader(rows: SourceRow[], layout: TableLayout): Header {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => readHeader(row, layout))
    .reduce(
      (best, header) => (header.matches.length > best.matches.length ? header : best),
      readHeader({ rowNumber: 0, cells: [] }, layout),
    );
}

export function buildTable(sourceRows: SourceRow[], layout: TableLayout, format: 'csv' | 'xlsx'): Table {
  const header = findHeader(sourceRows, layout);
  const columns = listColumns(header);
  const isRepeatedHeader = ({ cells }: SourceRow) =>
    columns.every(({ index, label }) => toCellText(cells[index]) === label);
  const dataRows = sourceRows.filter((row) => row.rowNumber > header.rowNumber && !isRepeatedHeader(row));
  if (dataRows.length === 0) throw new SpreadsheetError('This file has no rows below its column names.');
  assertRowCountWithinLimit(dataRows.length);

  return {
    rows: dataRows.map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: Object.fromEntries(
        columns.map(({ field, index }) => [field, toCellText(cells[index])]).filter(([, text]) => text !== ''),
      ),
      hasExcessCells: format === 'csv' && hasFilledCell(cells.slice(header.labels.length)),
    })),
    headers: Object.fromEntries(columns.map(({ field, label }) => [field, label])),
    ignoredHeaders: header.labels.filter((label, index) => label && !columns.some((column) => column.index === index)),
    numericFields: columns
      .filter(({ index }) => dataRows.some(({ cells }) => typeof cells[index] === 'number'))
      .map(({ field }) => field),
  };
}

function readHeader({ rowNumber, cells }: SourceRow, layout: TableLayout): Header {
  const labels = cells.map(toCellText);
  // A remark in brackets, as in `Phone (optional)`, is no part of the name.
  const normalizedLabels = labels.map((label) => normalizeLabel(label.replace(/\([^()]*\)$/, '')));
  const findIndexes = (name: string) => {
    const normalizedName = normalizeLabel(name);
    return normalizedLabels.flatMap((label, index) => (label === normalizedName ? [index] : []));
  };
  const columns = layout.columns.map((column) => ({
    ...column,
    indexes: column.names.map(findIndexes).find((indexes) => indexes.length > 0) ?? [],
  }));
  return {
    rowNumber,
    labels,
    matches: columns.filter(({ indexes }) => indexes.length > 0),
    missingKeyNames: columns
      .filter(({ isKey, indexes }) => isKey && indexes.length === 0)
      .map(({ names }) => `“${names[0]}”`),
  };
}

function listColumns({ labels, matches, missingKeyNames }: Header) {
  if (missingKeyNames.length > 0) {
    throw new SpreadsheetError(
      `This file has no ${missingKeyNames.join(' or ')} column. Name the columns in the first row, as in the template.`,
    );
  }
  return matches.map(({ field, indexes: [index = 0, ...otherIndexes] }) => {
    const label = labels[index] ?? '';
    if (otherIndexes.length > 0) throw new SpreadsheetError(`Two columns are named “${label}”. Rename or remove one.`);
    return { field, index, label };
  });
}
