CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username text NOT NULL UNIQUE,
  name text NOT NULL,
  pin_hash text NOT NULL,
  group_names text[] NOT NULL DEFAULT '{}',
  extension text,
  department text,
  is_on_duty boolean NOT NULL DEFAULT false,
  disabled_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX users_groups ON users USING gin (group_names) WITH (fastupdate = off);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_id text NOT NULL,
  device_name text,
  app_version text,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL,
  revoked_at timestamptz
);
CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_device ON sessions (device_id);

CREATE TABLE api_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  key_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  revoked_at timestamptz
);

CREATE TABLE sign_in_failures (
  key text PRIMARY KEY,
  failure_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  blocked_until timestamptz NOT NULL DEFAULT '-infinity'
);

CREATE TABLE action_results (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  action_id uuid NOT NULL,
  status text CHECK (status IN ('applied', 'refused')),
  code text,
  received_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, action_id)
);

-- Separate from users, so that heartbeats never wait for a lock on a user row.
CREATE TABLE user_presence (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  last_seen_at timestamptz NOT NULL DEFAULT now(),
  is_reachable boolean NOT NULL DEFAULT true
) WITH (fillfactor = 50);

-- One row: when any server last proved that it can deliver.
CREATE TABLE service_uptime (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  last_heartbeat_at timestamptz NOT NULL DEFAULT now()
);
INSERT INTO service_uptime DEFAULT VALUES;

CREATE VIEW live_sessions AS
  SELECT sessions.* FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE sessions.revoked_at IS NULL AND sessions.expires_at > now() AND users.disabled_at IS NULL;
