import type { ImportDefinition, ImportRow } from './definition.ts';
import type { ImportPlan, RowUpdate } from './plan.ts';
import type { ImportReport } from './schemas.ts';
import type { Table } from './spreadsheet/table.ts';

const MAX_ENTRY_COUNT = 200;
const MAX_VALUE_LENGTH = 80;
const MAX_IGNORED_HEADER_COUNT = 20;

export function buildReport(definition: ImportDefinition, table: Table, plan: ImportPlan): ImportReport {
  // A column that the file lacks has the template's header.
  const headers = {
    ...Object.fromEntries(definition.columns.map(({ field, header }) => [field, header])),
    ...table.headers,
  };
  const errors = plan.invalidRows.flatMap(({ rowNumber, cells, errors }) =>
    errors.map(({ field, message }) => ({
      row: rowNumber,
      column: field && (headers[field] ?? field),
      value: cells[field ?? '']?.slice(0, MAX_VALUE_LENGTH) ?? '',
      message,
    })),
  );
  return {
    createdCount: plan.newRows.length,
    updatedCount: plan.updates.length,
    unchangedCount: plan.unchangedCount,
    errorCount: errors.length,
    created: plan.newRows.slice(0, MAX_ENTRY_COUNT).map((row) => describeRow(definition, row)),
    updated: plan.updates
      .slice(0, MAX_ENTRY_COUNT)
      .map((update) => ({ ...describeRow(definition, update), changes: describeChanges(update) })),
    errors: errors.slice(0, MAX_ENTRY_COUNT),
    warnings: listWarnings(definition, table),
  };
}

function describeRow({ titleField, subtitleField }: ImportDefinition, { rowNumber, values, storedRecord }: ImportRow) {
  const record = { ...storedRecord, ...values };
  return { row: rowNumber, title: String(record[titleField]), subtitle: String(record[subtitleField]) };
}

function describeChanges({ changedColumns, cells, values, storedRecord }: RowUpdate) {
  return changedColumns.map(({ field, header, link }) => ({
    column: header,
    previousValue: link ? null : String(storedRecord[field] ?? '') || null,
    value: String(link ? cells[field] : values[field]),
  }));
}

function listWarnings({ columns }: ImportDefinition, { headers, ignoredHeaders, numericFields }: Table): string[] {
  const warnings = columns
    .filter(({ field, hasLeadingZeros }) => hasLeadingZeros && numericFields.includes(field))
    .map(
      ({ field }) =>
        `“${headers[field]}” is stored as numbers, which drops leading zeros. If it has any, format the column as Text and type them again.`,
    );
  if (ignoredHeaders.length > 0) {
    warnings.push(`Columns not imported: ${ignoredHeaders.slice(0, MAX_IGNORED_HEADER_COUNT).join(', ')}.`);
  }
  return warnings;
}
