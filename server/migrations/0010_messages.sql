CREATE TYPE message_kind AS ENUM ('text', 'image', 'file');

-- The lock on this row lasts until commit, so sequence numbers follow commit order, which a SEQUENCE does not.
CREATE TABLE message_counter (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  last_sequence_number bigint NOT NULL DEFAULT 0
);
INSERT INTO message_counter DEFAULT VALUES;

CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text,
  -- The two sorted member ids of a direct conversation. Null for a group.
  direct_key text UNIQUE,
  created_by_id uuid NOT NULL REFERENCES employees,
  last_sequence_number bigint NOT NULL DEFAULT 0,
  -- The creation time until there is a message.
  last_message_at timestamptz(3) NOT NULL,
  CHECK (direct_key IS NULL OR title IS NULL)
);

CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations,
  employee_id uuid NOT NULL REFERENCES employees,
  -- Messages up to this number predate the membership: they are readable, and never unread.
  joined_sequence_number bigint NOT NULL DEFAULT 0,
  read_sequence_number bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (conversation_id, employee_id)
);
CREATE INDEX ON conversation_members (employee_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations,
  sender_id uuid NOT NULL REFERENCES employees,
  sequence_number bigint NOT NULL,
  kind message_kind NOT NULL,
  text text,
  media_id uuid REFERENCES media,
  sent_at timestamptz(3) NOT NULL,
  -- The only index on sequence_number, so no plan can scan the messages of other conversations.
  UNIQUE (conversation_id, sequence_number) INCLUDE (sender_id),
  CHECK ((kind = 'text') = (media_id IS NULL)),
  CHECK (kind <> 'text' OR text IS NOT NULL)
);
CREATE INDEX ON messages (media_id) WHERE media_id IS NOT NULL;
