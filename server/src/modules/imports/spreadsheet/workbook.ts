import readExcelFile from 'read-excel-file/node';
import { findHeader } from './header.ts';
import { SpreadsheetError, hasFilledCell, normalizeLabel, type SourceRow, type TableLayout } from './table.ts';

/** The rows of the sheet named after the layout, or else of the only sheet that has its key columns. */
export async function readWorkbookRows(content: Buffer, layout: TableLayout): Promise<SourceRow[]> {
  const sheets = (await readSheets(content)).map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((cells, index) => ({ rowNumber: index + 1, cells })).filter(({ cells }) => hasFilledCell(cells)),
  }));
  const candidates = sheets.filter(({ rows }) => findHeader(rows, layout).missingKeyNames.length === 0);
  const namedSheet = candidates.find(({ name }) => normalizeLabel(name) === normalizeLabel(layout.title));
  if (!namedSheet && candidates.length > 1) {
    const names = candidates.map(({ name }) => `“${name}”`).join(', ');
    throw new SpreadsheetError(`Several sheets could be imported: ${names}. Rename the right one “${layout.title}”.`);
  }
  return (namedSheet ?? candidates[0] ?? sheets[0])?.rows ?? [];
}

async function readSheets(content: Buffer) {
  try {
    return await readExcelFile(content);
  } catch {
    throw new SpreadsheetError('This workbook could not be read. Save it again as “Excel Workbook (.xlsx)”.');
  }
}
