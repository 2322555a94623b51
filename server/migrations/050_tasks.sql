CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  version integer NOT NULL DEFAULT 1,
  title text NOT NULL,
  description text NOT NULL,
  location text NOT NULL,
  state text NOT NULL DEFAULT 'open',
  group_names text[] NOT NULL,
  -- The only recipient while offer_round is 1.
  assignee_id uuid REFERENCES users,
  offer_round integer NOT NULL DEFAULT 1,
  holder_id uuid REFERENCES users,
  rejected_ids uuid[] NOT NULL DEFAULT '{}',
  source text NOT NULL,
  creator_id uuid REFERENCES users,
  requires_pin boolean NOT NULL,
  notify_manager boolean NOT NULL DEFAULT false,
  is_overdue boolean NOT NULL DEFAULT false,
  is_rejected_by_all boolean NOT NULL DEFAULT false,
  comment_count integer NOT NULL DEFAULT 0,
  photo_count integer NOT NULL DEFAULT 0,
  template_id text,
  alarm_id uuid REFERENCES alarms ON DELETE SET NULL,
  due_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  closed_at timestamptz
);
CREATE INDEX tasks_closed_at ON tasks (closed_at);
CREATE INDEX tasks_alarm ON tasks (alarm_id) WHERE alarm_id IS NOT NULL;
CREATE INDEX tasks_due ON tasks (due_at) WHERE closed_at IS NULL AND NOT is_overdue;

-- Who can read a task. It follows the groups, so a new member sees their open tasks.
CREATE VIEW task_readers AS
  SELECT tasks.id AS task_id, users.id AS user_id, is_recipient
  FROM tasks, users, LATERAL (
    SELECT users.id IS NOT DISTINCT FROM assignee_id
      OR (users.group_names && tasks.group_names AND (assignee_id IS NULL OR offer_round > 1))
      AS is_recipient
  ) AS offer
  WHERE is_recipient OR users.id IN (holder_id, creator_id);

CREATE TABLE task_timeline (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
  type text NOT NULL,
  occurred_at timestamptz NOT NULL,
  recorded_at timestamptz NOT NULL DEFAULT now(),
  user_id uuid REFERENCES users,
  -- The remaining properties of the API's TimelineEntry.
  data jsonb NOT NULL
);
CREATE INDEX task_timeline_task ON task_timeline (task_id);
