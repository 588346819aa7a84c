CREATE TABLE callouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  job_id uuid REFERENCES jobs,
  client_id uuid REFERENCES clients,
  client_name text NOT NULL,
  address text NOT NULL,
  comments text NOT NULL DEFAULT '',
  urgent boolean NOT NULL DEFAULT false,
  author_id uuid NOT NULL REFERENCES employees,
  created_at timestamptz(3) NOT NULL,
  search_text text NOT NULL
    GENERATED ALWAYS AS (normalize_search_text(client_name || ' ' || address || ' ' || comments)) STORED
);
CREATE INDEX ON callouts (created_at DESC, id DESC);
CREATE INDEX ON callouts (author_id, created_at DESC, id DESC);
CREATE INDEX ON callouts (job_id, created_at DESC, id DESC);
CREATE INDEX ON callouts (client_id, created_at DESC, id DESC);
CREATE INDEX ON callouts (created_at DESC, id DESC) WHERE job_id IS NULL;
CREATE INDEX ON callouts (created_at DESC, id DESC) WHERE urgent;
CREATE INDEX ON callouts USING gin (search_text gin_trgm_ops);
