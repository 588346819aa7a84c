import { unzipSync, zipSync, type Unzipped } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { findHeader } from './header.ts';
import { applyDigitMasks, isSheetPath } from './number-formats.ts';
import {
  HEADER_SEARCH_ROW_COUNT,
  SpreadsheetError,
  TOO_MUCH_DATA_MESSAGE,
  assertRowCountWithinLimit,
  hasFilledCell,
  normalizeLabel,
  type SourceRow,
  type TableLayout,
} from './table.ts';

const MAX_UNZIPPED_BYTES = 200 * 1024 * 1024;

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
    const files = unzipXmlFiles(content);
    assertSheetsWithinLimit(files);
    return await readExcelFile(Buffer.from(zipSync({ ...files, ...applyDigitMasks(files) }, { level: 0 })));
  } catch (error) {
    if (error instanceof SpreadsheetError) throw error;
    throw new SpreadsheetError('This workbook could not be read. Save it again as “Excel Workbook (.xlsx)”.');
  }
}

function unzipXmlFiles(content: Buffer): Unzipped {
  let unzippedByteCount = 0;
  return unzipSync(content, {
    filter({ name, originalSize }) {
      unzippedByteCount += originalSize;
      if (unzippedByteCount > MAX_UNZIPPED_BYTES) throw new SpreadsheetError(TOO_MUCH_DATA_MESSAGE);
      return /\.(xml|rels)$/.test(name);
    },
  });
}

/** Counts the filled rows in the raw XML, which takes a small part of the time that parsing it would. */
function assertSheetsWithinLimit(files: Unzipped): void {
  for (const [path, bytes] of Object.entries(files)) {
    if (!isSheetPath(path)) continue;
    const rows = new TextDecoder().decode(bytes).split('</row>');
    assertRowCountWithinLimit(rows.filter((row) => /<v>[^<]|<is>/.test(row)).length - HEADER_SEARCH_ROW_COUNT);
  }
}
