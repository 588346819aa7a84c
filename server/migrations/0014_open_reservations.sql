-- Planning reads every open reservation, which neither index on a single status serves.
CREATE INDEX ON reservations (id) WHERE status IN ('pending', 'approved');
