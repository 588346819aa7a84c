-- Replaces the country code with the trunk prefix 0. The pattern lists the E.164 codes of one and two digits;
-- every other code has three.
CREATE FUNCTION to_national_phone(phone text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN '0' || ltrim(regexp_replace(
    regexp_replace(phone, '[^0-9+]', '', 'g'),
    '^(\+|00)([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|(2[1-689]|3[578]|42|5[09]|6[7-9]|8[0578]|9[679])[0-9])',
    ''
  ), '0');

-- The national form and the digits as stored, so that a query in either form is a substring.
CREATE FUNCTION build_phone_search_text(phone text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN coalesce(to_national_phone(phone) || ' ' || regexp_replace(phone, '[^0-9]', '', 'g'), '');

-- Appends the city, unless the address already names it after a comma or a postal code.
CREATE FUNCTION build_full_address(address text, city text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN CASE
    WHEN strpos(regexp_replace(normalize_search_text(address), '^.*?(,|[0-9]{5}|$)', ''), normalize_search_text(city)) > 0
    THEN address
    ELSE address || ', ' || city
  END;

-- Equal for texts that differ only in case, accents, spacing and commas.
CREATE FUNCTION build_match_key(value text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN btrim(regexp_replace(normalize_search_text(value), '[\s,]+', ' ', 'g'));

CREATE FUNCTION build_registration_key(registration_number text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN regexp_replace(normalize_search_text(registration_number), '[\s./-]', '', 'g');

-- sort_name has the C collation so that one index serves both the order and a prefix match.
-- A search reads a GIN index's whole pending list, hence the small gin_pending_list_limit (kB).

CREATE TABLE legal_entities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  registration_number text NOT NULL,
  address text NOT NULL,
  city text NOT NULL DEFAULT '',
  phone text,
  archived boolean NOT NULL DEFAULT false,
  created_by_id uuid NOT NULL REFERENCES employees,
  full_address text NOT NULL GENERATED ALWAYS AS (build_full_address(address, city)) STORED,
  registration_key text NOT NULL UNIQUE GENERATED ALWAYS AS (build_registration_key(registration_number)) STORED,
  sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  search_text text NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(name || ' ' || city || ' ' || address) || ' ' || build_registration_key(registration_number)
  ) STORED,
  phone_search_text text NOT NULL GENERATED ALWAYS AS (build_phone_search_text(phone)) STORED
);
CREATE INDEX ON legal_entities (sort_name, id);
CREATE INDEX ON legal_entities (build_match_key(name));
CREATE INDEX ON legal_entities USING gin (search_text gin_trgm_ops, phone_search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 512);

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
  full_address text NOT NULL GENERATED ALWAYS AS (build_full_address(address, city)) STORED,
  sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name || ' ' || city || ' ' || address)) STORED,
  phone_search_text text NOT NULL GENERATED ALWAYS AS (build_phone_search_text(phone)) STORED
);
CREATE INDEX ON clients (sort_name, id);
CREATE INDEX ON clients (sort_name, id) WHERE archived;
CREATE INDEX ON clients USING gin (search_text gin_trgm_ops, phone_search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 512);
CREATE INDEX ON clients (build_match_key(name), build_match_key(address));
CREATE INDEX ON clients (legal_entity_id, sort_name, id) WHERE legal_entity_id IS NOT NULL;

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
  created_by_id uuid NOT NULL REFERENCES employees,
  full_address text NOT NULL GENERATED ALWAYS AS (build_full_address(address, city)) STORED,
  sort_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(label)) STORED,
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(label || ' ' || city || ' ' || address)) STORED,
  phone_search_text text NOT NULL GENERATED ALWAYS AS (build_phone_search_text(phone)) STORED
);
CREATE INDEX ON properties (sort_name, id);
CREATE INDEX ON properties (sort_name, id) WHERE archived;
CREATE INDEX ON properties USING gin (search_text gin_trgm_ops, phone_search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 512);
CREATE INDEX ON properties (build_match_key(label), build_match_key(address));
CREATE INDEX ON properties (client_id);
CREATE INDEX ON properties (legal_entity_id, sort_name, id) WHERE legal_entity_id IS NOT NULL;
CREATE INDEX ON properties (full_address) WHERE lat IS NULL;

-- The vocabulary that corrects a typo in a query. A stale or repeated word changes no result, so words are never
-- deleted, and there is no unique key that concurrent writers would wait on.
CREATE TABLE search_words (word text COLLATE "C" NOT NULL);
CREATE INDEX ON search_words (word);

CREATE FUNCTION record_search_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- ARRAY() completes the lookups first. Otherwise each would step over the words already inserted, in quadratic time.
  INSERT INTO search_words
  SELECT unnest(ARRAY(
    SELECT token
    FROM (SELECT DISTINCT regexp_split_to_table(search_text, '[^[:alpha:]]+') COLLATE "C" AS token FROM new_rows) tokens
    WHERE length(token) >= 3
      AND token IS DISTINCT FROM (SELECT min(word) FROM search_words WHERE word >= token)
  ));
  RETURN NULL;
END $$;

-- A trigger with a transition table takes one event.
CREATE TRIGGER record_inserted_words AFTER INSERT ON legal_entities
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION record_search_words();
CREATE TRIGGER record_updated_words AFTER UPDATE ON legal_entities
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION record_search_words();
CREATE TRIGGER record_inserted_words AFTER INSERT ON clients
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION record_search_words();
CREATE TRIGGER record_updated_words AFTER UPDATE ON clients
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION record_search_words();
CREATE TRIGGER record_inserted_words AFTER INSERT ON properties
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION record_search_words();
CREATE TRIGGER record_updated_words AFTER UPDATE ON properties
  REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION record_search_words();
