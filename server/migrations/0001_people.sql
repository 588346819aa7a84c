-- Instants are timestamptz(3), so an ISO 8601 string with milliseconds is an exact keyset cursor.

CREATE EXTENSION btree_gist;
CREATE EXTENSION pg_trgm;
CREATE EXTENSION unaccent;

-- unaccent() is only STABLE; naming the dictionary makes the result fit for an index.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN lower(public.unaccent('public.unaccent'::regdictionary, value));

CREATE TYPE employee_role AS ENUM ('field', 'sales', 'manager', 'admin');

CREATE TABLE employees (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  email text NOT NULL UNIQUE,
  phone text NOT NULL DEFAULT '',
  role employee_role NOT NULL,
  team text NOT NULL,
  team_key text NOT NULL GENERATED ALWAYS AS (lower(btrim(team))) STORED,
  photo_id uuid,
  active boolean NOT NULL DEFAULT true,
  email_digest_enabled boolean NOT NULL DEFAULT true,
  created_by_id uuid REFERENCES employees,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON employees (team_key);

CREATE TABLE company (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  name text NOT NULL DEFAULT 'Ridgecap',
  address text NOT NULL DEFAULT '',
  lat double precision,
  lng double precision,
  -- ISO weekdays: 1 is Monday.
  working_days integer[] NOT NULL DEFAULT '{1,2,3,4,5}',
  workday_start time NOT NULL DEFAULT '08:00',
  workday_end time NOT NULL DEFAULT '17:00',
  CHECK (workday_end > workday_start)
);
INSERT INTO company DEFAULT VALUES;

CREATE TABLE sign_in_codes (
  employee_id uuid PRIMARY KEY REFERENCES employees,
  code_hash text NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  failure_count integer NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  employee_id uuid NOT NULL REFERENCES employees,
  -- Generation of the newest refresh token that the phone has presented.
  used_generation integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (employee_id);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON refresh_tokens (session_id);

-- Column layout required by rate-limiter-flexible.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
