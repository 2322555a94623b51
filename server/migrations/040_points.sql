-- The server that runs a connector. Each write of the connector verifies its lease.
CREATE TABLE connector_leases (
  source text PRIMARY KEY,
  holder_id uuid NOT NULL,
  expires_at timestamptz NOT NULL
);

-- One monitored value, contact or call of a connector.
CREATE TABLE points (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  source text NOT NULL,
  key text NOT NULL,
  description jsonb NOT NULL,
  condition text NOT NULL DEFAULT 'normal',
  value double precision,
  value_at timestamptz,
  report_id text,
  reference jsonb,
  -- The alarm raised for the current excursion. A responder may have resolved it since.
  alarm_id uuid,
  -- The type of that alarm, or 'fault'.
  alarm_kind text,
  alarm_updated_at timestamptz,
  -- When a newer value is copied to the alarm.
  alarm_update_due_at timestamptz,
  -- The end of the on-delay or off-delay.
  transition_due_at timestamptz,
  silence_due_at timestamptz,
  shelved_until timestamptz,
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (source, key)
);
CREATE INDEX points_deadline
  ON points (least(alarm_update_due_at, transition_due_at, silence_due_at, shelved_until));

-- The last value of each 10 s interval in which the point was read.
CREATE TABLE point_samples (
  point_id uuid NOT NULL REFERENCES points ON DELETE CASCADE,
  sampled_at timestamptz NOT NULL,
  value double precision NOT NULL,
  PRIMARY KEY (point_id, sampled_at)
);
CREATE INDEX point_samples_age ON point_samples (sampled_at);

CREATE TABLE point_alarms (
  alarm_id uuid PRIMARY KEY REFERENCES alarms ON DELETE CASCADE,
  point_id uuid NOT NULL REFERENCES points ON DELETE CASCADE
);
CREATE INDEX point_alarms_point ON point_alarms (point_id);

-- The audit trail of shelving. A row is in force until ended_at is set.
CREATE TABLE shelvings (
  id uuid PRIMARY KEY,
  point_id uuid NOT NULL REFERENCES points,
  user_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  shelved_at timestamptz NOT NULL DEFAULT now(),
  shelved_until timestamptz NOT NULL,
  ended_at timestamptz,
  -- NULL if the shelving expired.
  ended_by uuid REFERENCES users
);
CREATE UNIQUE INDEX shelvings_in_force ON shelvings (point_id) WHERE ended_at IS NULL;

-- Webhook calls and acknowledgement write-backs. A row is deleted once its target accepts it.
CREATE TABLE outgoing_messages (
  position bigint GENERATED ALWAYS AS IDENTITY,
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target text NOT NULL,
  alarm_id uuid NOT NULL,
  priority smallint NOT NULL,
  payload json NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT now(),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX outgoing_messages_order ON outgoing_messages (target, alarm_id, position);
