CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text,
  created_by_id uuid NOT NULL REFERENCES employees,
  last_message_at timestamptz(3) NOT NULL
);

CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations,
  employee_id uuid NOT NULL REFERENCES employees,
  PRIMARY KEY (conversation_id, employee_id)
);
CREATE INDEX ON conversation_members (employee_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations,
  sender_id uuid NOT NULL REFERENCES employees
);
