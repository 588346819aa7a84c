-- With this column, finding the jobs without a crew does not read every job of the dates. The server sets it whenever
-- it saves a job's assignees. Readers check job_assignees too, so a row that wrongly has the default is harmless.
-- The initial default avoids rewriting the jobs that have assignees.
ALTER TABLE jobs ADD COLUMN has_assignees boolean NOT NULL DEFAULT true;
ALTER TABLE jobs ALTER COLUMN has_assignees SET DEFAULT false;
UPDATE jobs SET has_assignees = false WHERE NOT EXISTS (SELECT FROM job_assignees WHERE job_id = jobs.id);
CREATE INDEX ON jobs USING gist (tstzrange(start_at, end_at)) WHERE NOT has_assignees;
-- Without statistics, the planner assumes that half of the jobs have no assignee.
ANALYZE jobs (has_assignees);
