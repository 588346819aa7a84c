CREATE TABLE time_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  employee_id uuid NOT NULL REFERENCES employees,
  date date NOT NULL,
  start_time time NOT NULL,
  end_time time NOT NULL,
  break_minutes integer NOT NULL CHECK (break_minutes >= 0),
  UNIQUE (employee_id, date),
  CHECK (end_time > start_time)
);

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
  reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (end_date >= start_date),
  CHECK (NOT half_day OR start_date = end_date),
  CONSTRAINT leave_requests_no_overlap EXCLUDE USING gist
    (employee_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
    WHERE (status IN ('pending', 'approved'))
);
CREATE INDEX ON leave_requests (employee_id, start_date DESC, id DESC);
