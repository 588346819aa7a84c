import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { readCsvRows } from './csv.ts';
import { buildTable } from './header.ts';
import { SpreadsheetError, type Table, type TableLayout } from './table.ts';
import { readWorkbookRows } from './workbook.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export interface WorkerInput {
  filePath: string;
  layout: TableLayout;
}
export type WorkerOutput = { table: Table } | { errorMessage: string };

async function parseFile({ filePath, layout }: WorkerInput): Promise<WorkerOutput> {
  const content = await readFile(filePath);
  try {
    const table = content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
      ? buildTable(await readWorkbookRows(content, layout), layout, 'xlsx')
      : buildTable(readCsvRows(content, layout), layout, 'csv');
    return { table };
  } catch (error) {
    if (!(error instanceof SpreadsheetError)) throw error;
    return { errorMessage: error.message };
  }
}

parentPort?.postMessage(await parseFile(workerData));
