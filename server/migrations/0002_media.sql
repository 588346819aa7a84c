CREATE TYPE media_kind AS ENUM ('image', 'file');
CREATE TYPE media_owner_type AS ENUM ('callout', 'incident', 'equipment', 'employee', 'article', 'message');
CREATE TYPE photo_tag AS ENUM ('before', 'after');

CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  uploader_id uuid NOT NULL REFERENCES employees,
  -- Names the stored files.
  storage_id uuid NOT NULL DEFAULT gen_random_uuid(),
  kind media_kind NOT NULL,
  content_type text NOT NULL,
  file_name text NOT NULL,
  byte_size integer NOT NULL,
  width integer,
  height integer,
  taken_at timestamptz(3) NOT NULL,
  caption text NOT NULL DEFAULT '',
  tag photo_tag,
  owner_type media_owner_type,
  owner_id uuid,
  position integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((owner_type IS NULL) = (owner_id IS NULL))
);
CREATE INDEX ON media (owner_id, position);
CREATE INDEX ON media (created_at) WHERE owner_id IS NULL;

ALTER TABLE employees ADD FOREIGN KEY (photo_id) REFERENCES media;
