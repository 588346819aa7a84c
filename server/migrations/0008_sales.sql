CREATE TYPE appointment_kind AS ENUM ('meeting', 'appointment');

CREATE TABLE appointments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES employees,
  title text NOT NULL,
  kind appointment_kind NOT NULL,
  client_id uuid REFERENCES clients,
  date date NOT NULL,
  start_time time NOT NULL,
  end_time time NOT NULL,
  location text NOT NULL DEFAULT '',
  notes text NOT NULL DEFAULT '',
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(title || ' ' || location)) STORED,
  CHECK (end_time > start_time)
);
CREATE INDEX ON appointments (owner_id, date, start_time, id);
CREATE INDEX ON appointments (date, start_time, id);
CREATE INDEX ON appointments (client_id, date);

CREATE TABLE appointment_attendees (
  appointment_id uuid NOT NULL REFERENCES appointments ON DELETE CASCADE,
  employee_id uuid NOT NULL REFERENCES employees,
  PRIMARY KEY (appointment_id, employee_id)
);
CREATE INDEX ON appointment_attendees (employee_id, appointment_id);

CREATE TYPE call_direction AS ENUM ('in', 'out');
CREATE TYPE call_outcome AS ENUM ('reached', 'voicemail', 'no_answer');

CREATE TABLE call_logs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES employees,
  client_id uuid NOT NULL REFERENCES clients,
  at timestamptz(3) NOT NULL,
  direction call_direction NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min >= 0),
  outcome call_outcome NOT NULL,
  notes text NOT NULL DEFAULT '',
  follow_up_date date,
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(notes)) STORED
);
CREATE INDEX ON call_logs (at DESC, id DESC);
CREATE INDEX ON call_logs (owner_id, at DESC, id DESC);
CREATE INDEX ON call_logs (client_id, at DESC, id DESC);
CREATE INDEX ON call_logs (owner_id, follow_up_date) WHERE follow_up_date IS NOT NULL;
