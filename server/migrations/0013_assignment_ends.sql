-- A copy of jobs.end_at, which the triggers keep current. With it, the cost of finding an employee's current and
-- upcoming jobs does not depend on the jobs of other employees.
ALTER TABLE job_assignees ADD COLUMN job_end_at timestamptz(3);
UPDATE job_assignees SET job_end_at = (SELECT end_at FROM jobs WHERE id = job_id);
DROP INDEX job_assignees_employee_id_job_id_idx;
CREATE INDEX ON job_assignees (employee_id, job_end_at) INCLUDE (job_id);

CREATE FUNCTION set_assignment_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.job_end_at := (SELECT end_at FROM jobs WHERE id = NEW.job_id FOR SHARE);
  RETURN NEW;
END $$;
CREATE TRIGGER set_assignment_end BEFORE INSERT ON job_assignees
  FOR EACH ROW WHEN (NEW.job_end_at IS NULL) EXECUTE FUNCTION set_assignment_end();

CREATE FUNCTION update_assignment_ends() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE job_assignees SET job_end_at = NEW.end_at WHERE job_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER update_assignment_ends AFTER UPDATE OF end_at ON jobs
  FOR EACH ROW WHEN (NEW.end_at <> OLD.end_at) EXECUTE FUNCTION update_assignment_ends();
