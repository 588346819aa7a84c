import { CsvError, parse } from 'csv-parse/sync';
import { findHeader } from './header.ts';
import {
  HEADER_SEARCH_ROW_COUNT,
  SpreadsheetError,
  assertRowCountWithinLimit,
  hasFilledCell,
  type SourceRow,
  type TableLayout,
} from './table.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 64 * 1024;

export function readCsvRows(content: Buffer, layout: TableLayout): SourceRow[] {
  const text = decodeUtf8(content);
  const { rows, invalidRowNumber } = parseRows(text, findDelimiter(text, layout));
  if (invalidRowNumber !== undefined) {
    throw new SpreadsheetError(`Row ${invalidRowNumber} opens a quotation mark (") that is never closed.`);
  }
  return rows;
}

function decodeUtf8(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw new SpreadsheetError(
      'This file is not UTF-8 text. In your spreadsheet, choose Save As, then “CSV UTF-8” or “Excel Workbook (.xlsx)”.',
    );
  }
}

/** The delimiter under which the header names the most columns. */
function findDelimiter(text: string, layout: TableLayout): string | undefined {
  const matchCounts = DELIMITERS.map(
    (delimiter) => findHeader(parseRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter).rows, layout).matches.length,
  );
  return DELIMITERS[matchCounts.indexOf(Math.max(...matchCounts))];
}

/** After a syntax error, `rows` holds the rows before it. */
function parseRows(text: string, delimiter: string | undefined): { rows: SourceRow[]; invalidRowNumber?: number } {
  const rows: SourceRow[] = [];
  let recordCount = 0;
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      skip_empty_lines: true,
      on_record(cells, { empty_lines: emptyLineCount }) {
        recordCount++;
        if (hasFilledCell(cells)) rows.push({ rowNumber: recordCount + emptyLineCount, cells });
        assertRowCountWithinLimit(rows.length - HEADER_SEARCH_ROW_COUNT);
        return null;
      },
    });
    return { rows };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { rows, invalidRowNumber: recordCount + Number(error.empty_lines) + 1 };
  }
}
