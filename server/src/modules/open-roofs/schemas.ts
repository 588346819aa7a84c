import { z } from 'zod';
import { instantSchema } from '../../http/fields.ts';
import { jobSchema } from '../jobs/schemas.ts';

/** Home's question whether the roof of a job in progress is open or covered. */
export const roofCheckSchema = z
  .object({ job: jobSchema, dueAt: instantSchema.describe('The app asks from this time on.') })
  .meta({ id: 'RoofCheck' });
