import { describe, expect, it } from 'vitest';
import {
  assertEmployeesActive,
  hasRole,
  isManagerOf,
  isOwnOrManaged,
  listActiveEmployeeIds,
  listReviewerIds,
  loadReviewPermission,
} from '../../src/modules/employees/access.ts';
import { createEmployee } from '../factories/employees.ts';
import { setUpTestServer, testServer } from '../support/test-server.ts';

setUpTestServer();

describe('hasRole', () => {
  it.each([
    ['field', 'sales', false],
    ['sales', 'sales', true],
    ['manager', 'sales', true],
    ['manager', 'admin', false],
  ])('for %s and requiredRole %s is %s', (role, requiredRole, expectedResult) => {
    expect(hasRole({ role }, requiredRole)).toBe(expectedResult);
  });
});

describe.each([
  ['manager', ' NORTH ', true],
  ['manager', 'South', false],
  ['admin', 'Office', true],
  ['sales', 'North', false],
])('a %s of team "%s", towards an employee of North', (role, team, isManager) => {
  it(`has isManagerOf ${isManager}`, async () => {
    expect(isManagerOf(await createEmployee({ role, team }), await createEmployee())).toBe(isManager);
  });

  it(`has isOwnOrManaged ${isManager}`, async () => {
    const actor = await createEmployee({ role, team });
    await createEmployee();
    const rows = await testServer.context.database
      .selectFrom('employees')
      .select('id')
      .where(isOwnOrManaged(actor, 'employees.id'))
      .execute();
    expect(rows).toHaveLength(isManager ? 2 : 1);
  });
});

describe('listReviewerIds', () => {
  it('prefers the managers of the team', async () => {
    const manager = await createEmployee({ role: 'manager' });
    await createEmployee({ role: 'admin', team: 'Office' });
    expect(await listReviewerIds(testServer.context, await createEmployee())).toEqual([manager.id]);
  });

  it('falls back to the admins when the team has no other active manager', async () => {
    const admin = await createEmployee({ role: 'admin', team: 'Office' });
    await createEmployee({ role: 'manager', active: false });
    expect(await listReviewerIds(testServer.context, await createEmployee({ role: 'manager' }))).toEqual([admin.id]);
  });
});

describe('loadReviewPermission', () => {
  it.each([
    ['admin', false],
    ['field', true],
  ])('with one colleague of role %s allows self-review: %s', async (role, isAllowed) => {
    const actor = await createEmployee({ role: 'manager' });
    await createEmployee({ role, team: 'Office' });
    const canReview = await loadReviewPermission({ ...testServer.context, actor });
    expect(canReview(actor)).toBe(isAllowed);
  });
});

describe('listActiveEmployeeIds', () => {
  it('lists the active employees with at least the role', async () => {
    const admin = await createEmployee({ role: 'admin' });
    await createEmployee({ role: 'manager', active: false });
    await createEmployee({ role: 'sales' });
    expect(await listActiveEmployeeIds(testServer.context, 'manager')).toEqual([admin.id]);
  });
});

describe('assertEmployeesActive', () => {
  it('throws a 422 for a deactivated employee', async () => {
    const { id } = await createEmployee({ active: false });
    await expect(assertEmployeesActive(testServer.context, [id], 'assigneeIds')).rejects.toMatchObject({ status: 422 });
  });
});
