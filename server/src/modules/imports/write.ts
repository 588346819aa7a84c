import { sql } from 'kysely';
import type { RequestContext } from '../../context.ts';
import { splitIntoBatches } from './batches.ts';
import type { ImportDefinition, ImportRow, ImportTable } from './definition.ts';
import type { ImportPlan, RowUpdate } from './plan.ts';

export async function applyPlan(
  context: RequestContext,
  definition: ImportDefinition,
  plan: ImportPlan,
): Promise<void> {
  for (const rows of splitIntoBatches(plan.newRows)) await insertRows(context, definition, rows);
  for (const updates of splitIntoBatches(plan.updates)) await updateRows(context, definition.table, updates);
}

async function insertRows(
  { database, actor }: RequestContext,
  { table, columns }: ImportDefinition,
  rows: ImportRow[],
) {
  const fields = columns.filter(({ isLookupOnly }) => !isLookupOnly).map(({ field }) => field);
  const tuples = rows.map(
    ({ values }) => sql`(${actor.id}, ${sql.join(fields.map((field) => values[field] ?? sql`default`))})`,
  );
  await sql`
    insert into ${sql.table(table)} (created_by_id, ${sql.join(fields.map((field) => sql.ref(field)))})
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
