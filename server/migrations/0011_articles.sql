CREATE TYPE article_section AS ENUM ('news', 'infographic', 'process', 'contact');

CREATE TABLE articles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  section article_section NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  image_id uuid REFERENCES media,
  phone text NOT NULL DEFAULT '',
  email text NOT NULL DEFAULT '',
  requires_confirmation boolean NOT NULL DEFAULT false,
  -- Incremented when an edit asks employees to confirm again.
  confirmation_round integer NOT NULL DEFAULT 1,
  -- Incremented by every change. Phones compare it with their stored copy.
  revision integer NOT NULL DEFAULT 1,
  -- NULL for a draft or an unpublished article.
  published_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  author_id uuid NOT NULL REFERENCES employees,
  CHECK (section = 'process' OR NOT requires_confirmation)
);
CREATE INDEX ON articles (created_at DESC, id DESC);
CREATE INDEX ON articles (section, published_at DESC) WHERE published_at IS NOT NULL;

CREATE TABLE article_confirmations (
  employee_id uuid NOT NULL REFERENCES employees,
  article_id uuid NOT NULL REFERENCES articles ON DELETE CASCADE,
  confirmation_round integer NOT NULL,
  confirmed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (employee_id, article_id, confirmation_round)
);
CREATE INDEX ON article_confirmations (article_id, confirmation_round);
