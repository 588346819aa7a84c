-- The values that company.working_days had before each change. A row applies up to last_date, from the day after the
-- previous row's. company.working_days applies after the last row.
CREATE TABLE past_working_days (
  last_date date PRIMARY KEY,
  working_days integer[] NOT NULL
);
