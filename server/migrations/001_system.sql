-- One row: the identity and the shared state of this installation.
CREATE TABLE system_state (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  system_id uuid NOT NULL DEFAULT gen_random_uuid(),
  site_version integer NOT NULL DEFAULT 0,
  site_document jsonb,
  licence_token text,
  licence_warned_at timestamptz
);
INSERT INTO system_state DEFAULT VALUES;

-- Bus payloads that exceed the size limit of NOTIFY, and heartbeat probes.
CREATE TABLE bus_messages (
  id uuid PRIMARY KEY,
  payload json NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE idempotency_keys (
  scope text NOT NULL,
  key text NOT NULL,
  record_id uuid,
  used_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (scope, key)
);

CREATE TABLE mail_outbox (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recipient text NOT NULL,
  subject text NOT NULL,
  body text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT now(),
  created_at timestamptz NOT NULL DEFAULT now(),
  sent_at timestamptz
);
CREATE INDEX mail_outbox_due ON mail_outbox (next_attempt_at) WHERE sent_at IS NULL;
