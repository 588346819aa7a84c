CREATE TYPE equipment_condition AS ENUM ('in_service', 'in_maintenance', 'out_of_service');

CREATE TABLE equipment (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  reference text NOT NULL,
  category text NOT NULL,
  photo_id uuid REFERENCES media,
  condition equipment_condition NOT NULL DEFAULT 'in_service',
  -- Copied from the latest maintenance record.
  next_due date,
  archived boolean NOT NULL DEFAULT false,
  created_by_id uuid NOT NULL REFERENCES employees
);
CREATE UNIQUE INDEX equipment_reference_key ON equipment (lower(reference));
CREATE INDEX ON equipment (sort_name, id);
CREATE INDEX ON equipment (next_due);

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
CREATE INDEX ON reservations (equipment_id, from_date DESC, id DESC);
CREATE INDEX ON reservations (from_date DESC, id DESC);
CREATE INDEX ON reservations (job_id);
-- Pending and approved rows stay few while the history grows.
CREATE INDEX ON reservations (equipment_id, from_date) WHERE status = 'pending';
CREATE INDEX ON reservations (equipment_id, from_date) WHERE status = 'approved';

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
CREATE INDEX ON incidents (created_at DESC, id DESC);
CREATE INDEX ON incidents (equipment_id) WHERE NOT resolved;

CREATE TABLE maintenance_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  equipment_id uuid NOT NULL REFERENCES equipment,
  date date NOT NULL,
  description text NOT NULL,
  next_due date,
  done_by text NOT NULL,
  -- Orders the records of one date.
  sequence_number integer NOT NULL GENERATED ALWAYS AS IDENTITY,
  created_by_id uuid NOT NULL REFERENCES employees,
  CHECK (next_due > date)
);
CREATE INDEX ON maintenance_records (equipment_id, date DESC, sequence_number DESC);
CREATE INDEX ON maintenance_records (date DESC, sequence_number DESC);

-- NULL while the incident is open, and when a manager resolved it without a record.
ALTER TABLE incidents ADD maintenance_record_id uuid REFERENCES maintenance_records;
CREATE INDEX ON incidents (maintenance_record_id);
