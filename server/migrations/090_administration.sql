CREATE TABLE enrolment_codes (
  code_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

-- Each running server updates its row every few seconds.
CREATE TABLE server_instances (
  name text PRIMARY KEY,
  started_at timestamptz NOT NULL,
  last_seen_at timestamptz NOT NULL,
  connection_count integer NOT NULL,
  is_delivering boolean NOT NULL
);

-- NULL until the app has reported its readiness checks.
ALTER TABLE sessions ADD COLUMN failed_checks text[];

ALTER TABLE api_keys ADD COLUMN last_used_at timestamptz;

-- Set by the CLI. A server then updates the user's duty state and active alarms.
ALTER TABLE users ADD COLUMN is_duty_review_due boolean NOT NULL DEFAULT false;

CREATE INDEX users_duty_review ON users (id) WHERE is_duty_review_due;
CREATE INDEX alarms_retention ON alarms (cleared_at) WHERE cleared_at IS NOT NULL;
