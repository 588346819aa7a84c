CREATE TABLE legal_entities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  registration_number text NOT NULL,
  address text NOT NULL,
  city text NOT NULL DEFAULT '',
  phone text,
  archived boolean NOT NULL DEFAULT false,
  created_by_id uuid NOT NULL REFERENCES employees
);

CREATE TYPE client_type AS ENUM ('person', 'company');

CREATE TABLE clients (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  type client_type NOT NULL,
  address text NOT NULL,
  city text NOT NULL DEFAULT '',
  phone text,
  email text,
  legal_entity_id uuid REFERENCES legal_entities,
  archived boolean NOT NULL DEFAULT false,
  created_by_id uuid NOT NULL REFERENCES employees,
  sort_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name || ' ' || city || ' ' || address)) STORED
);
CREATE INDEX ON clients (sort_name, id);
CREATE INDEX ON clients USING gin (search_text gin_trgm_ops);
CREATE INDEX ON clients (legal_entity_id);

CREATE TABLE properties (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  label text NOT NULL,
  address text NOT NULL,
  city text NOT NULL DEFAULT '',
  phone text,
  lat double precision,
  lng double precision,
  roof_type text NOT NULL DEFAULT '',
  access_notes text NOT NULL DEFAULT '',
  hazards text NOT NULL DEFAULT '',
  client_id uuid REFERENCES clients,
  legal_entity_id uuid REFERENCES legal_entities,
  archived boolean NOT NULL DEFAULT false,
  created_by_id uuid NOT NULL REFERENCES employees
);
CREATE INDEX ON properties (client_id);
CREATE INDEX ON properties (legal_entity_id);
