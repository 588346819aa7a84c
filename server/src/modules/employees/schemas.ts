import { z } from 'zod';
import {
  createIdSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  flagSchema,
  idSchema,
  instantSchema,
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
    photoId: z.string().nullable(),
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
  photoId: idSchema.nullish(),
});

export const updateEmployeeSchema = createEmployeeSchema.omit({ id: true }).partial();

export const handoverSchema = z
  .object({
    isLastAdmin: z.boolean().describe('The last active administrator cannot be deactivated.'),
    jobs: z.array(
      z.object({
        id: z.string(),
        title: z.string(),
        address: z.string(),
        start: instantSchema,
        end: instantSchema,
        isOnlyAssignee: z.boolean().describe('No other active employee is assigned.'),
      }),
    ),
    reservations: z.array(
      z.object({
        id: z.string(),
        equipmentName: z.string(),
        equipmentReference: z.string(),
        from: z.string(),
        to: z.string(),
        isHeld: z.boolean().describe('The reservation is approved and has started, so the item is to be returned.'),
      }),
    ),
  })
  .meta({ id: 'EmployeeHandover' });

export const listEmployeesQuerySchema = createPageQuerySchema(z.tuple([createTextSchema(2000), idSchema])).extend({
  active: flagSchema.optional(),
});

export type CreateEmployeeInput = z.output<typeof createEmployeeSchema>;
export type UpdateEmployeeInput = z.output<typeof updateEmployeeSchema>;
export type ListEmployeesQuery = z.output<typeof listEmployeesQuerySchema>;
