import { z } from 'zod';
import {
  createIdSchema,
  createRequiredTextSchema,
  emailSchema,
  flagSchema,
  idSchema,
  nameSchema,
  phoneSchema,
} from '../../http/fields.ts';
import { createPageQuerySchema } from '../../http/pagination.ts';
import { ROLES } from './access.ts';

const roleSchema = z.enum(ROLES, { error: 'Choose a role.' }).meta({ id: 'Role' });

/** An employee as another record names them. */
export const employeeSummarySchema = z
  .object({ id: z.string(), name: z.string(), photoUrl: z.string().nullable() })
  .meta({ id: 'EmployeeSummary' });

export const employeeSchema = z
  .object({
    ...employeeSummarySchema.shape,
    email: z.string(),
    phone: z.string(),
    role: roleSchema,
    team: z.string(),
    active: z.boolean(),
  })
  .meta({ id: 'Employee' });

export const createEmployeeSchema = z.object({
  id: createIdSchema,
  name: nameSchema,
  email: emailSchema,
  phone: phoneSchema.optional(),
  role: roleSchema,
  team: createRequiredTextSchema(100, 'Enter a team.'),
});

export const listEmployeesQuerySchema = createPageQuerySchema(z.tuple([nameSchema, idSchema])).extend({
  active: flagSchema.optional(),
});

export type CreateEmployeeInput = z.output<typeof createEmployeeSchema>;
export type ListEmployeesQuery = z.output<typeof listEmployeesQuerySchema>;
