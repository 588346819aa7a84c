import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { splitIntoBatches } from './batches.ts';
import type { ImportDefinition, ImportTable, WrittenRow } from './definition.ts';
import type { ImportPlan, RowUpdate } from './plan.ts';

export async function applyPlan(
  context: RequestContext,
  definition: ImportDefinition,
  plan: ImportPlan,
): Promise<void> {
  for (const batch of splitIntoBatches(plan.newRows)) {
    const rows = batch.map((row) => ({ ...row, recordId: randomUUID() }));
    await insertRows(context, definition, rows);
    await definition.onBatchWritten?.(context, rows);
  }
  await lockRecords(context, definition.table, plan.updates);
  for (const batch of splitIntoBatches(plan.updates)) {
    const updates = batch.map((update) => ({ ...update, recordId: update.storedRecord.id }));
    await updateRows(context, definition.table, updates);
    await definition.onBatchWritten?.(context, updates);
  }
}

/** Locks by ascending id, as other transactions on several rows do, so that none deadlocks with an import. */
async function lockRecords({ database }: RequestContext, table: ImportTable, updates: RowUpdate[]) {
  const ids = updates.map(({ storedRecord }) => storedRecord.id);
  await sql`select from ${sql.table(table)} where id = any(${ids}) order by id for no key update`.execute(database);
}

async function insertRows(
  { database, actor }: RequestContext,
  { table, columns }: ImportDefinition,
  rows: WrittenRow[],
) {
  const fields = columns.filter(({ isLookupOnly }) => !isLookupOnly).map(({ field }) => field);
  const tuples = rows.map(
    ({ recordId, values }) =>
      sql`(${recordId}, ${actor.id}, ${sql.join(fields.map((field) => values[field] ?? sql`default`))})`,
  );
  await sql`
    insert into ${sql.table(table)} (id, created_by_id, ${sql.join(fields.map((field) => sql.ref(field)))})
    values ${sql.join(tuples)}
  `.execute(database);
}

/** Writes only the changed cells, so a concurrent edit of another field survives. */
async function updateRows({ database }: RequestContext, table: ImportTable, updates: RowUpdate[]) {
  const changes = updates.map(({ storedRecord, changedColumns, values }) => ({
    id: storedRecord.id,
    ...Object.fromEntries(changedColumns.map(({ field }) => [toColumnName(field), values[field]])),
  }));
  const fields = new Set(updates.flatMap(({ changedColumns }) => changedColumns.map(({ field }) => field)));
  const assignments = [...fields]
    .map((field) => sql.ref(field))
    .map((column) => sql`${column} = coalesce(change.${column}, stored.${column})`);
  await sql`
    update ${sql.table(table)} stored set ${sql.join(assignments)}
    from jsonb_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(changes)}) change
    where stored.id = change.id
  `.execute(database);
}

function toColumnName(field: string): string {
  return field.replaceAll(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
