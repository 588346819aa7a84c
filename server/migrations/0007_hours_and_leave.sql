CREATE TABLE time_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  employee_id uuid NOT NULL REFERENCES employees,
  date date NOT NULL,
  start_time time NOT NULL,
  end_time time NOT NULL,
  break_minutes integer NOT NULL CHECK (break_minutes >= 0),
  worked_minutes integer NOT NULL
    GENERATED ALWAYS AS (extract(epoch FROM end_time - start_time)::integer / 60 - break_minutes) STORED,
  UNIQUE (employee_id, date),
  CHECK (worked_minutes BETWEEN 1 AND 14 * 60)
);
CREATE INDEX ON time_entries (date, id);

-- A week is approved while it has a row with reopened_at NULL. Reopened rows are its history.
CREATE TABLE timesheet_approvals (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  employee_id uuid NOT NULL REFERENCES employees,
  week_start date NOT NULL CHECK (extract(isodow FROM week_start) = 1),
  approved_by_id uuid NOT NULL REFERENCES employees,
  approved_at timestamptz(3) NOT NULL,
  reopened_by_id uuid REFERENCES employees,
  reopened_at timestamptz(3),
  reopen_reason text,
  CHECK (num_nulls(reopened_by_id, reopened_at, reopen_reason) IN (0, 3))
);
CREATE INDEX ON timesheet_approvals (employee_id, week_start);
CREATE UNIQUE INDEX timesheet_approvals_current_key ON timesheet_approvals (employee_id, week_start)
  WHERE reopened_at IS NULL;

CREATE TYPE leave_type AS ENUM ('paid', 'unpaid', 'sick', 'other');
CREATE TYPE leave_status AS ENUM ('pending', 'approved', 'rejected', 'cancelled');

CREATE TABLE leave_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  employee_id uuid NOT NULL REFERENCES employees,
  type leave_type NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  half_day boolean NOT NULL DEFAULT false,
  comment text NOT NULL DEFAULT '',
  status leave_status NOT NULL DEFAULT 'pending',
  reviewer_id uuid REFERENCES employees,
  reviewed_at timestamptz(3),
  reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (end_date >= start_date),
  CHECK (NOT half_day OR start_date = end_date),
  CONSTRAINT leave_requests_no_overlap EXCLUDE USING gist
    (employee_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
    WHERE (status IN ('pending', 'approved'))
);
CREATE INDEX ON leave_requests (employee_id, start_date DESC, id DESC);
CREATE INDEX ON leave_requests (start_date, id);
CREATE INDEX ON leave_requests (start_date, id) WHERE status = 'pending';
CREATE INDEX ON leave_requests USING gist (daterange(start_date, end_date, '[]'))
  WHERE status IN ('pending', 'approved');
