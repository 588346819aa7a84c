-- The reviewers of a request, the administrators, and the assignees who have left.
CREATE INDEX ON employees (role, team_key) WHERE active;
CREATE INDEX ON employees (id) WHERE NOT active;

-- The leave requests of one team that wait for a review.
CREATE INDEX ON leave_requests (employee_id) WHERE status = 'pending';
