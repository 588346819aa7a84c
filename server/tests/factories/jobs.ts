import { insertRow } from '../support/test-server.ts';

/** A planned job on the test clock's default day, from 08:00 to 16:00 in Europe/Paris. */
export async function createJob(author, { assignees = [], ...values } = {}) {
  const job = await insertRow('jobs', {
    title: 'Re-tile north slope',
    address: '18 Orchard Road, Lyon',
    startAt: '2027-06-02T06:00:00.000Z',
    endAt: '2027-06-02T14:00:00.000Z',
    createdById: author.id,
    ...values,
  });
  for (const assignee of assignees) await insertRow('jobAssignees', { jobId: job.id, employeeId: assignee.id });
  return job;
}

/** 08:00 to 16:00 in Europe/Paris on a day of June 2027, as the columns of a job. */
export function buildJuneTimes(day) {
  const date = `2027-06-${String(day).padStart(2, '0')}`;
  return { startAt: `${date}T06:00:00.000Z`, endAt: `${date}T14:00:00.000Z` };
}
