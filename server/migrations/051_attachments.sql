CREATE TABLE attachments (
  id uuid PRIMARY KEY,
  alarm_id uuid REFERENCES alarms ON DELETE CASCADE,
  task_id uuid REFERENCES tasks ON DELETE CASCADE,
  image bytea NOT NULL,
  thumbnail bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (num_nonnulls(alarm_id, task_id) = 1)
);
-- JPEG does not compress further.
ALTER TABLE attachments ALTER image SET STORAGE EXTERNAL, ALTER thumbnail SET STORAGE EXTERNAL;
CREATE INDEX attachments_alarm ON attachments (alarm_id) WHERE alarm_id IS NOT NULL;
CREATE INDEX attachments_task ON attachments (task_id) WHERE task_id IS NOT NULL;
