import { z } from 'zod';
import { createTextSchema, endTimeSchema, nameSchema, timeSchema } from '../../http/fields.ts';

export const companySchema = z
  .object({
    name: z.string(),
    timeZone: z.string(),
    address: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    workingDays: z.array(z.number()).describe('ISO weekdays: 1 is Monday.'),
    workdayStart: z.string(),
    workdayEnd: z.string(),
  })
  .meta({ id: 'Company' });

export const updateCompanySchema = z
  .object({
    name: nameSchema,
    address: createTextSchema(300),
    workingDays: z
      .array(z.int().min(1).max(7))
      .min(1, 'Choose at least one working day.')
      .max(7)
      .overwrite((weekdays) => [...new Set(weekdays)].toSorted()),
    workdayStart: timeSchema,
    workdayEnd: endTimeSchema,
  })
  .partial();

export type Company = z.output<typeof companySchema>;
export type UpdateCompanyInput = z.output<typeof updateCompanySchema>;
