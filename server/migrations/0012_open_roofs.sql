-- When someone last marked the roof as open or covered.
ALTER TABLE jobs ADD COLUMN roof_checked_at timestamptz(3);
CREATE INDEX ON jobs (roof_opened_at) WHERE roof_opened_at IS NOT NULL;
CREATE INDEX ON jobs (start_at) WHERE status = 'in_progress';

-- The weather events already announced since the roof was opened.
CREATE TABLE open_roof_alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  job_id uuid NOT NULL REFERENCES jobs,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL
);
CREATE INDEX ON open_roof_alerts (job_id);
