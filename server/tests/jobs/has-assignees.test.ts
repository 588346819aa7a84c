import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { createJob } from '../factories/jobs.ts';
import { listRows, requestAs, setUpTestServer, testServer } from '../support/test-server.ts';

setUpTestServer();

const MIGRATION_URL = new URL('../../migrations/0017_unassigned_jobs.sql', import.meta.url);

/** The statements of one query run in one transaction, so a failure leaves the schema intact. */
async function reapplyMigration() {
  const migration = await readFile(MIGRATION_URL, 'utf8');
  const rollback = 'drop function update_has_assignees cascade; alter table jobs drop column has_assignees';
  await sql.raw(`${rollback}; ${migration}`).execute(testServer.context.database);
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

describe('hasAssignees', () => {
  it.each([
    [0, 1, true],
    [2, 1, true],
    [2, 0, false],
  ])('after a change from %i to %i assignees is %s', async (oldCount, newCount, expectedValue) => {
    const manager = await createEmployee({ role: 'manager' });
    const employees = [manager, await createEmployee()];
    const job = await createJob(manager, { assignees: employees.slice(0, oldCount) });
    const assigneeIds = employees.slice(0, newCount).map(({ id }) => id);
    await requestAs(manager).patch(`/jobs/${job.id}`).send({ assigneeIds }).expect(200);
    expect(await listRows('jobs')).toMatchObject([{ hasAssignees: expectedValue }]);
  });
});
