import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { toInstantRange, type DateRange } from '../../time/calendar.ts';

/** The SQL condition that a row of `jobs` overlaps the dates. A job that ends at midnight does not reach the next day. */
export function isJobWithinDates(dateRange: DateRange, timeZone: string): RawBuilder<SqlBool> {
  const { start, end } = toInstantRange(dateRange, timeZone);
  return sql`tstzrange(jobs.start_at, jobs.end_at) && tstzrange(${start}, ${end})`;
}

/** The SQL condition that a row of `jobs` overlaps `date` or a later day. */
export function isJobOnOrAfterDate(date: string, timeZone: string): RawBuilder<SqlBool> {
  const { start } = toInstantRange({ from: date, to: date }, timeZone);
  // The lower bound on start_at keeps a scan ordered by start_at from reading every past job.
  return sql`jobs.end_at > ${start} and jobs.start_at >= (
    with ongoing_jobs as materialized (select start_at from jobs where tstzrange(start_at, end_at) @> ${start}::timestamptz)
    select coalesce(min(start_at), ${start}) from ongoing_jobs
  )`;
}
