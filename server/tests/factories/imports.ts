import writeExcelFile from 'write-excel-file/node';
import { requestAs } from '../support/test-server.ts';

/** `content` is a Buffer, a string, or a list of lines. */
export function importFile(employee, collection, content, query = {}) {
  const buffer = Buffer.from(Array.isArray(content) ? content.join('\n') : content);
  return requestAs(employee).post(`/imports/${collection}`).query(query).attach('file', buffer, 'import');
}

export async function previewImport(employee, collection, content) {
  const { body } = await importFile(employee, collection, content, { dryRun: true }).expect(200);
  return body;
}

export function createWorkbook(rowsBySheet) {
  return writeExcelFile(Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}
