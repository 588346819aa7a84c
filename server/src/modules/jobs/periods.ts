import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { toInstantRange, type DateRange } from '../../time/calendar.ts';

/** The SQL condition that a row of `jobs` overlaps the dates. A job that ends at midnight does not reach the next day. */
export function isJobWithinDates(dateRange: DateRange, timeZone: string): RawBuilder<SqlBool> {
  const { start, end } = toInstantRange(dateRange, timeZone);
  return sql`tstzrange(jobs.start_at, jobs.end_at) && tstzrange(${start}, ${end})`;
}
