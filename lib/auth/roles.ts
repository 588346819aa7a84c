import type { Schemas } from '../api/types';

export type Role = Schemas['Role'];

/** Each role includes the ones before it. */
export const ROLES: Role[] = ['field', 'sales', 'manager', 'admin'];

export const ROLE_LABELS: Record<Role, string> = {
  field: 'Field employee',
  sales: 'Sales',
  manager: 'Manager',
  admin: 'Administrator',
};

export function hasRole(role: Role, requiredRole: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(requiredRole);
}
