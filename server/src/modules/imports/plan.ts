import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../../context.ts';
import { splitIntoBatches } from './batches.ts';
import {
  isKeyColumn,
  isRequiredColumn,
  type ImportColumn,
  type ImportDefinition,
  type ImportLink,
  type ImportRow,
  type StoredRecord,
} from './definition.ts';
import { findRecordsByKey } from './lookup.ts';
import type { TableRow } from './spreadsheet/table.ts';

const FORMULA_ERROR_PATTERN = /^#(N\/A|(REF|VALUE|NUM|NULL|DIV\/0)!|NAME\?)$/;

export interface RowUpdate extends ImportRow {
  storedRecord: StoredRecord;
  changedColumns: ImportColumn[];
}

export interface ImportPlan {
  invalidRows: ImportRow[];
  newRows: ImportRow[];
  updates: RowUpdate[];
  unchangedCount: number;
}

/** Validates the rows and compares them with the stored records. It writes nothing. */
export async function planImport(
  context: Context,
  definition: ImportDefinition,
  tableRows: TableRow[],
): Promise<ImportPlan> {
  const rows: ImportRow[] = [];
  const rowsByKey = new Map<string, ImportRow>();
  for (const batch of splitIntoBatches(tableRows)) {
    const batchRows = batch.map((row) => parseRow(definition, row));
    await matchRows(context, definition, batchRows, rowsByKey);
    for (const { field, link } of definition.columns) if (link) await resolveLinks(context, field, link, batchRows);
    rows.push(...batchRows);
  }
  await definition.validateRows?.(context, rows);

  const invalidRows = rows.filter(({ errors }) => errors.length > 0);
  const validRows = rows.filter(({ errors, isDuplicate }) => errors.length === 0 && !isDuplicate);
  const newRows = validRows.filter(({ storedRecord }) => !storedRecord);
  const updates = listUpdates(definition, validRows);
  return {
    invalidRows,
    newRows,
    updates,
    unchangedCount: rows.length - invalidRows.length - newRows.length - updates.length,
  };
}

function parseRow({ columns }: ImportDefinition, tableRow: TableRow): ImportRow {
  const row: ImportRow = { ...tableRow, values: {}, errors: [] };
  if (row.hasExcessCells) {
    const message = 'This row has more cells than there are columns. Put quotation marks around a value with a comma.';
    return { ...row, errors: [{ field: null, message }] };
  }
  for (const { field, schema, isMultiline } of columns) {
    const text = row.cells[field];
    if (text === undefined) continue;
    if (FORMULA_ERROR_PATTERN.test(text)) {
      row.errors.push({ field, message: 'The formula in this cell failed. Correct it or empty the cell.' });
      continue;
    }
    const { data, error } = schema.safeParse(isMultiline ? text : text.replaceAll(/[\n\t]+/g, ' '));
    if (error) row.errors.push({ field, message: error.issues[0]?.message ?? 'This value is not valid.' });
    else row.values[field] = data;
  }
  return row;
}

/** Sets `storedRecord`, and reports ambiguous matches, repeated keys and the values that a new record lacks. */
async function matchRows(
  context: Context,
  definition: ImportDefinition,
  rows: ImportRow[],
  rowsByKey: Map<string, ImportRow>,
) {
  const { table, key, recordName } = definition;
  const keyField = key[0]?.field ?? null;
  const requiredColumns = definition.columns.filter(isRequiredColumn);
  const lookups = await findRecordsByKey(
    context,
    table,
    key,
    rows.map(({ values }) => values),
  );

  for (const [index, row] of rows.entries()) {
    const lookup = lookups[index];
    if (!lookup || row.hasExcessCells) continue;
    if (!key.every(({ field }) => field in row.values)) {
      reportEmptyCells(
        row,
        requiredColumns.filter((column) => isKeyColumn(definition, column)),
      );
      continue;
    }

    const currentRecords = lookup.records.filter(({ archived }) => !archived);
    const candidates = currentRecords.length > 0 ? currentRecords : lookup.records;
    row.storedRecord = candidates[0];
    if (candidates.length === 0) reportEmptyCells(row, requiredColumns);
    if (candidates.length > 1) {
      row.errors.push({
        field: keyField,
        message: `More than one ${recordName} matches. Archive or rename the extra one.`,
      });
    }

    const earlierRow = rowsByKey.get(lookup.normalizedKey);
    if (!earlierRow) rowsByKey.set(lookup.normalizedKey, row);
    else if (isDeepStrictEqual(earlierRow.cells, row.cells)) row.isDuplicate = true;
    else
      row.errors.push({
        field: keyField,
        message: `Row ${earlierRow.rowNumber} has the same ${recordName}. Keep one of the two.`,
      });
  }
}

function reportEmptyCells({ cells, errors }: ImportRow, columns: ImportColumn[]): void {
  for (const { field } of columns) if (!(field in cells)) errors.push({ field, message: 'This value is missing.' });
}

/** Replaces the text in `field` with the id of the record that it names. */
async function resolveLinks(context: Context, field: string, link: ImportLink, rows: ImportRow[]): Promise<void> {
  const linkedRows = rows.filter(({ values }) => field in values);
  if (linkedRows.length === 0) return;
  const candidatesByRow = await link.findCandidates(
    context,
    linkedRows.map(({ values }) => values),
  );

  for (const [index, { values, storedRecord, errors }] of linkedRows.entries()) {
    const candidates = candidatesByRow[index] ?? [];
    // As in the forms, an existing link stays valid after its record is archived.
    const linkedRecord = candidates.find(({ id }) => id === storedRecord?.[field]);
    const [record, otherRecord] = linkedRecord ? [linkedRecord] : candidates.filter(({ archived }) => !archived);
    if (record && !otherRecord) values[field] = record.id;
    else errors.push({ field, message: record ? link.ambiguousMessage : link.missingMessage });
  }
}

function listUpdates(definition: ImportDefinition, rows: ImportRow[]): RowUpdate[] {
  // A key cell can differ from the stored value only in spelling, and the stored spelling stays.
  const columns = definition.columns.filter(
    (column) => !column.isCreateOnly && !column.isLookupOnly && !isKeyColumn(definition, column),
  );
  return rows.flatMap((row) => {
    const { values, storedRecord } = row;
    if (!storedRecord) return [];
    const changedColumns = columns.filter(({ field }) => field in values && values[field] !== storedRecord[field]);
    return changedColumns.length > 0 ? [{ ...row, storedRecord, changedColumns }] : [];
  });
}
