-- With this column, finding the jobs without a crew does not read every job of the dates. The triggers keep it
-- current. The initial default avoids rewriting the jobs that have assignees.
ALTER TABLE jobs ADD COLUMN has_assignees boolean NOT NULL DEFAULT true;
ALTER TABLE jobs ALTER COLUMN has_assignees SET DEFAULT false;
UPDATE jobs SET has_assignees = false WHERE NOT EXISTS (SELECT FROM job_assignees WHERE job_id = jobs.id);
CREATE INDEX ON jobs USING gist (tstzrange(start_at, end_at)) WHERE NOT has_assignees;
-- Without statistics, the planner assumes that half of the jobs have no assignee.
ANALYZE jobs (has_assignees);

CREATE FUNCTION update_has_assignees() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE jobs SET has_assignees = NOT has_assignees
  WHERE id = ANY (ARRAY(SELECT job_id FROM changed_rows))
    AND has_assignees <> EXISTS (SELECT FROM job_assignees WHERE job_id = jobs.id);
  RETURN NULL;
END $$;
CREATE TRIGGER update_has_assignees_on_insert AFTER INSERT ON job_assignees
  REFERENCING NEW TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION update_has_assignees();
CREATE TRIGGER update_has_assignees_on_delete AFTER DELETE ON job_assignees
  REFERENCING OLD TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION update_has_assignees();
