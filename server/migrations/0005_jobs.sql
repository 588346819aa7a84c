CREATE TYPE job_status AS ENUM ('planned', 'in_progress', 'done', 'cancelled');

CREATE TABLE jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  client_id uuid REFERENCES clients,
  -- The name typed on the callout that became this job, for a client who is not in the directory.
  unlisted_client_name text,
  property_id uuid REFERENCES properties,
  address text NOT NULL,
  lat double precision,
  lng double precision,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL,
  status job_status NOT NULL DEFAULT 'planned',
  notes text NOT NULL DEFAULT '',
  -- NULL while the roof is covered.
  roof_opened_at timestamptz(3),
  created_by_id uuid NOT NULL REFERENCES employees,
  search_text text NOT NULL
    GENERATED ALWAYS AS (normalize_search_text(title || ' ' || address || ' ' || coalesce(unlisted_client_name, ''))) STORED,
  CHECK (end_at > start_at)
);
CREATE INDEX ON jobs (start_at, id);
CREATE INDEX ON jobs USING gist (tstzrange(start_at, end_at));
CREATE INDEX ON jobs (client_id, start_at);
CREATE INDEX ON jobs (property_id, start_at);
CREATE INDEX ON jobs (status, start_at, id);
CREATE INDEX ON jobs USING gin (search_text gin_trgm_ops);
CREATE INDEX ON jobs (address) WHERE lat IS NULL;

CREATE TABLE job_assignees (
  job_id uuid NOT NULL REFERENCES jobs,
  employee_id uuid NOT NULL REFERENCES employees,
  PRIMARY KEY (job_id, employee_id)
);
CREATE INDEX ON job_assignees (employee_id, job_id);
