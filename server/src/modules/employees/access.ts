import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Context, RequestContext } from '../../context.ts';
import { createFieldError } from '../../http/errors.ts';

/** Each role includes the ones before it. */
export const ROLES = ['field', 'sales', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** The employee who makes the request. */
export interface Actor {
  id: string;
  name: string;
  role: Role;
  teamKey: string;
  sessionId: string;
}

interface TeamMember {
  id: string;
  teamKey: string;
}

export function hasRole(actor: Pick<Actor, 'role'>, requiredRole: Role): boolean {
  return ROLES.indexOf(actor.role) >= ROLES.indexOf(requiredRole);
}

/** True for an admin, and for a manager of the employee's team. */
export function isManagerOf(actor: Actor, employee: Pick<TeamMember, 'teamKey'>): boolean {
  return actor.role === 'admin' || (actor.role === 'manager' && actor.teamKey === employee.teamKey);
}

/** The SQL condition that `employeeIdColumn` is the actor, or an employee whom the actor manages. */
export function isOwnOrManaged(actor: Actor, employeeIdColumn: string): RawBuilder<SqlBool> {
  const column = sql.ref(employeeIdColumn);
  if (actor.role === 'admin') return sql`true`;
  if (actor.role === 'manager') {
    // An array is evaluated first and can drive an index scan. With IN, the planner often joins the whole company's rows.
    return sql`${column} = any(array(select id from employees where team_key = ${actor.teamKey}))`;
  }
  return sql`${column} = ${actor.id}`;
}

/** Who receives the employee's requests: the team's other managers, else the other admins. */
export async function listReviewerIds({ database }: Context, employee: TeamMember): Promise<string[]> {
  const candidates = await database
    .selectFrom('employees')
    .select(['id', 'role', 'teamKey'])
    .where('active', '=', true)
    .where((expression) =>
      expression('role', '=', 'admin').or(expression.and({ role: 'manager', teamKey: employee.teamKey })),
    )
    .where('id', '!=', employee.id)
    .execute();
  const teamManagers = candidates.filter(({ teamKey }) => teamKey === employee.teamKey);
  const reviewers = teamManagers.length > 0 ? teamManagers : candidates.filter(({ role }) => role === 'admin');
  return reviewers.map(({ id }) => id);
}

/** Returns a test of whether the actor may review an employee's request. Own requests need another reviewer, if one exists. */
export async function loadReviewPermission(context: RequestContext): Promise<(employee: TeamMember) => boolean> {
  const { actor } = context;
  const isOnlyReviewer = hasRole(actor, 'manager') && (await listReviewerIds(context, actor)).length === 0;
  return (employee) => (employee.id === actor.id ? isOnlyReviewer : isManagerOf(actor, employee));
}

/** Ids of the active employees who have at least `role`. */
export async function listActiveEmployeeIds({ database }: Context, role: Role): Promise<string[]> {
  const employees = await database
    .selectFrom('employees')
    .select('id')
    .where('active', '=', true)
    .where('role', 'in', ROLES.slice(ROLES.indexOf(role)))
    .execute();
  return employees.map(({ id }) => id);
}

/** Throws a 422 on `fieldName` unless every id is an active employee. `employeeIds` has no duplicates. */
export async function assertEmployeesActive(
  { database }: Context,
  employeeIds: string[],
  fieldName: string,
): Promise<void> {
  if (employeeIds.length === 0) return;
  const employees = await database
    .selectFrom('employees')
    .select('id')
    .where('id', 'in', employeeIds)
    .where('active', '=', true)
    .execute();
  if (employees.length < employeeIds.length)
    throw createFieldError(fieldName, 'Someone you selected no longer works here.');
}
