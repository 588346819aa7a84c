CREATE TYPE equipment_condition AS ENUM ('in_service', 'in_maintenance', 'out_of_service');

CREATE TABLE equipment (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  reference text NOT NULL,
  category text NOT NULL,
  photo_id uuid REFERENCES media,
  condition equipment_condition NOT NULL DEFAULT 'in_service',
  archived boolean NOT NULL DEFAULT false,
  created_by_id uuid NOT NULL REFERENCES employees
);
CREATE UNIQUE INDEX equipment_reference_key ON equipment (lower(reference));

CREATE TYPE reservation_status AS ENUM ('pending', 'approved', 'rejected', 'cancelled', 'returned');

CREATE TABLE reservations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  equipment_id uuid NOT NULL REFERENCES equipment,
  requester_id uuid NOT NULL REFERENCES employees,
  job_id uuid REFERENCES jobs,
  from_date date NOT NULL,
  to_date date NOT NULL,
  status reservation_status NOT NULL DEFAULT 'pending',
  reviewer_id uuid REFERENCES employees,
  reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (to_date >= from_date),
  CONSTRAINT reservations_no_overlap EXCLUDE USING gist
    (equipment_id WITH =, daterange(from_date, to_date, '[]') WITH &&)
    WHERE (status = 'approved')
);
CREATE INDEX ON reservations (requester_id, from_date DESC, id DESC);
CREATE INDEX ON reservations (job_id);

CREATE TYPE incident_severity AS ENUM ('low', 'medium', 'high');

CREATE TABLE incidents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  equipment_id uuid NOT NULL REFERENCES equipment,
  reporter_id uuid NOT NULL REFERENCES employees,
  description text NOT NULL,
  severity incident_severity NOT NULL,
  resolved boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON incidents (equipment_id, created_at DESC, id DESC);

CREATE TABLE maintenance_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  equipment_id uuid NOT NULL REFERENCES equipment,
  date date NOT NULL,
  description text NOT NULL,
  next_due date,
  done_by text NOT NULL,
  created_by_id uuid NOT NULL REFERENCES employees
);
CREATE INDEX ON maintenance_records (equipment_id, date DESC, id DESC);
