import { z } from 'zod';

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

export type Company = z.output<typeof companySchema>;
