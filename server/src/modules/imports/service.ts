import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import pg from 'pg';
import type { RequestContext } from '../../context.ts';
import { acquireTransactionLock, runInTransaction } from '../../db/transaction.ts';
import { createConflictError, createFieldError } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route.ts';
import { importDefinitions } from './collections/index.ts';
import { isKeyColumn, isRequiredColumn, type ImportDefinition } from './definition.ts';
import { planImport } from './plan.ts';
import { buildReport } from './report.ts';
import type { ImportCollection, ImportReport } from './schemas.ts';
import { readTable } from './spreadsheet/read-table.ts';
import type { TableLayout } from './spreadsheet/table.ts';
import { applyPlan } from './write.ts';

const UNIQUE_VIOLATION = '23505';

export function getImportFormat(collection: ImportCollection) {
  const definition = importDefinitions[collection];
  const columns = definition.columns.map((column) => ({
    header: column.header,
    hint: column.hint ?? '',
    isKey: isKeyColumn(definition, column),
    isRequired: isRequiredColumn(column),
  }));
  return { columns };
}

export function getImportTemplate(collection: ImportCollection): FileResponse {
  const headers = importDefinitions[collection].columns.map(({ header }) => header);
  return {
    // The byte order mark makes Excel open and save the file as UTF-8.
    stream: Readable.from(stringify([headers], { bom: true, record_delimiter: 'windows' })),
    contentType: 'text/csv; charset=utf-8',
    downloadName: `${collection}-template.csv`,
  };
}

export async function importFile(
  outerContext: RequestContext,
  { collection, filePath, isDryRun }: { collection: ImportCollection; filePath: string; isDryRun: boolean },
): Promise<ImportReport> {
  const definition = importDefinitions[collection];
  const table = await readTable({ filePath, layout: buildLayout(definition) });
  if (isDryRun) return buildReport(definition, table, await planImport(outerContext, definition, table.rows));

  return runInTransaction(outerContext, async (context) => {
    // A retry that overlaps the first attempt waits here, then finds its rows stored.
    await acquireTransactionLock(context, `import:${collection}`);
    const plan = await planImport(context, definition, table.rows);
    const report = buildReport(definition, table, plan);
    assertNoErrors(report);
    await applyPlan(context, definition, plan).catch(rethrowConcurrentInsert);
    return report;
  });
}

function buildLayout(definition: ImportDefinition): TableLayout {
  const columns = definition.columns.map((column) => ({
    field: column.field,
    names: [column.header, ...(column.aliases ?? [])],
    isKey: isKeyColumn(definition, column),
  }));
  return { title: definition.title, columns };
}

function assertNoErrors({ errors: [firstError], errorCount }: ImportReport): void {
  if (!firstError) return;
  const location = [`Row ${firstError.row}`, firstError.column].filter(Boolean).join(', ');
  const total = errorCount > 1 ? ` The file has ${errorCount} errors in all.` : '';
  throw createFieldError('file', `Nothing was imported. ${location}: ${firstError.message}${total}`, 'invalid_rows');
}

function rethrowConcurrentInsert(error: unknown): never {
  if (!(error instanceof pg.DatabaseError) || error.code !== UNIQUE_VIOLATION) throw error;
  throw createConflictError(
    'import_conflict',
    'Someone just added one of these records. Nothing was imported. Try again.',
  );
}
