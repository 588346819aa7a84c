import { expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { buildJuneTimes, createJob } from '../factories/jobs.ts';
import { listRows, requestAs, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

it('copies the end of the job to a new assignment', async () => {
  const employee = await createEmployee();
  const job = await createJob(employee, { assignees: [employee] });
  expect(await listRows('jobAssignees')).toMatchObject([{ jobEndAt: job.endAt }]);
});

it('lists a postponed job for its assignee on the new date', async () => {
  const manager = await createEmployee({ role: 'manager' });
  const job = await createJob(manager, { assignees: [manager] });
  await requestAs(manager)
    .post(`/jobs/${job.id}/reschedule`)
    .send({ start: buildJuneTimes(9).startAt })
    .expect(200);
  const { body } = await requestAs(manager).get('/jobs').query({ from: '2027-06-09', assigneeId: manager.id });
  expect(body.items).toMatchObject([{ id: job.id }]);
});
