CREATE TYPE article_section AS ENUM ('news', 'infographic', 'process', 'contact');

CREATE TABLE articles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  section article_section NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  image_id uuid REFERENCES media,
  -- NULL for a draft or an unpublished article.
  published_at timestamptz(3),
  author_id uuid NOT NULL REFERENCES employees
);
