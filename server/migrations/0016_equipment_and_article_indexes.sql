-- Stored, because normalizing the text of each row costs more than the rest of a search.
ALTER TABLE equipment
  ADD search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name || ' ' || reference)) STORED;
CREATE INDEX ON equipment USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 512);

ALTER TABLE articles ADD search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(title)) STORED;
CREATE INDEX ON articles USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 512);

-- Incident lists and counts exclude the archived items.
CREATE INDEX ON equipment (id) WHERE archived;

-- The reservations that have started.
CREATE INDEX ON reservations (from_date) WHERE status = 'approved';
-- The requests to review, and the open reservations of one employee, in list order.
CREATE INDEX ON reservations (from_date DESC, id DESC) INCLUDE (requester_id) WHERE status = 'pending';
CREATE INDEX ON reservations (requester_id, from_date DESC, id DESC) WHERE status IN ('pending', 'approved');
