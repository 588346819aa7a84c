CREATE TYPE notification_category AS ENUM
  ('schedule', 'callout', 'request', 'decision', 'reminder', 'message', 'news', 'safety');

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  employee_id uuid NOT NULL REFERENCES employees,
  category notification_category NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  target text NOT NULL,
  read boolean NOT NULL DEFAULT false,
  deduplication_key text,
  -- When the e-mail digest takes the notification if it is still unread. Null once handled, or if it never does.
  digest_due_at timestamptz(3),
  emailed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (employee_id, deduplication_key)
);
CREATE INDEX ON notifications (employee_id, created_at DESC, id DESC);
CREATE INDEX ON notifications (employee_id) WHERE NOT read;
CREATE INDEX ON notifications (digest_due_at) WHERE NOT read AND digest_due_at IS NOT NULL;
