import { describe, expect, it } from 'vitest';
import { remindDueMaintenanceTask, remindOverdueReturnsTask } from '../../src/tasks/equipment-reminders.ts';
import { createReservation } from '../factories/equipment.ts';
import { setUpTestServer, testServer, updateRow } from '../support/test-server.ts';
import { createTeamWithEquipment, listNotifications, PERIODS } from './support.ts';

setUpTestServer();

async function runTwice(task) {
  await task.run(testServer.context, {});
  await task.run(testServer.context, {});
}

describe('remindOverdueReturnsTask', () => {
  it.each([
    ['approved', 'past', 1],
    ['approved', 'ending', 0],
    ['returned', 'past', 0],
    ['pending', 'past', 0],
  ])('for a %s reservation that is %s sends %i reminders in two runs', async (status, period, expectedCount) => {
    const { requester, equipment } = await createTeamWithEquipment();
    await createReservation(requester, equipment, { status, ...PERIODS[period] });
    await runTwice(remindOverdueReturnsTask);
    expect(await listNotifications(requester)).toHaveLength(expectedCount);
  });

  it('reminds the manager when the requester is deactivated', async () => {
    const { requester, manager, equipment } = await createTeamWithEquipment();
    await createReservation(requester, equipment, { status: 'approved', ...PERIODS.past });
    await updateRow('employees', requester.id, { active: false });
    await runTwice(remindOverdueReturnsTask);
    expect(await listNotifications(manager)).toMatchObject([
      { body: 'Tile hoist (HOI-002) was due back on Tuesday 1 June.' },
    ]);
  });
});

describe('remindDueMaintenanceTask', () => {
  it.each([
    [{ nextDue: '2027-06-16' }, 1],
    [{ nextDue: '2027-06-17' }, 0],
    [{ nextDue: null }, 0],
    [{ nextDue: '2027-06-16', archived: true }, 0],
  ])('for an item with %j sends %i reminders in two runs', async (values, expectedCount) => {
    const { manager } = await createTeamWithEquipment(values);
    await runTwice(remindDueMaintenanceTask);
    expect(await listNotifications(manager)).toHaveLength(expectedCount);
  });

  it('reminds again for a new nextDue', async () => {
    const { manager, equipment } = await createTeamWithEquipment({ nextDue: '2027-06-03' });
    await remindDueMaintenanceTask.run(testServer.context, {});
    await updateRow('equipment', equipment.id, { nextDue: '2027-06-15' });
    await remindDueMaintenanceTask.run(testServer.context, {});
    expect(await listNotifications(manager)).toHaveLength(2);
  });
});
