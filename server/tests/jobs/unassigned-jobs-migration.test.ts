import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createJob } from '../factories/jobs.ts';
import { listRows, setUpTestServer, testServer } from '../support/test-server.ts';

setUpTestServer();

const MIGRATION_URL = new URL('../../migrations/0017_unassigned_jobs.sql', import.meta.url);

/** The statements of one query run in one transaction, so a failure leaves the schema intact. */
async function reapplyMigration() {
  const migration = await readFile(MIGRATION_URL, 'utf8');
  await sql.raw(`alter table jobs drop column has_assignees; ${migration}`).execute(testServer.context.database);
}

describe('the unassigned_jobs migration', () => {
  it('sets hasAssignees of the existing jobs', async () => {
    const employee = await createEmployee();
    await createJob(employee, { assignees: [employee] });
    const unassignedJob = await createJob(employee);
    await reapplyMigration();
    expect(await listRows('jobs', { hasAssignees: false })).toMatchObject([{ id: unassignedJob.id }]);
  });
});
