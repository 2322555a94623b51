/** SQL for the whole milliseconds from an alarm's creation to `column`. */
function formatElapsedMs(column: string): string {
  return `round(extract(epoch FROM ${column} - alarms.created_at) * 1000)::float`;
}

const ALARM_COLUMNS = `alarms.id AS alarm_id, alarms.created_at, alarms.type, priority, source,
  location, message`;

const SELECTED_ALARMS = 'alarms.id = ANY ($1) ORDER BY alarms.created_at, alarms.id';

/** One statement per kind of row. `$1` holds the alarm ids, and the column names are the headings. */
export const AUDIT_QUERIES = {
  alarms: `
    SELECT ${ALARM_COLUMNS}, cardinality(recipient_ids) AS recipient_count, delivered_count,
      first_delivered_at, ${formatElapsedMs('first_delivered_at')} AS delivery_ms,
      users.name AS acknowledged_by, response.occurred_at AS acknowledged_at,
      ${formatElapsedMs('response.occurred_at')} AS response_ms,
      (SELECT count(*)::int FROM alarm_timeline WHERE alarm_id = alarms.id AND type = 'escalated')
        AS escalation_count,
      cleared_at
    FROM alarms
    CROSS JOIN LATERAL (
      SELECT count(*)::int AS delivered_count, min(delivered_at) AS first_delivered_at
      FROM alarm_receipts WHERE alarm_id = alarms.id) AS receipts
    LEFT JOIN LATERAL (
      SELECT user_id, occurred_at FROM alarm_timeline
      WHERE alarm_id = alarms.id AND type = 'acknowledged' ORDER BY id LIMIT 1) AS response ON true
    LEFT JOIN users ON users.id = response.user_id
    WHERE ${SELECTED_ALARMS}`,

  recipients: `
    SELECT ${ALARM_COLUMNS}, username, users.name,
      delivered_at, ${formatElapsedMs('delivered_at')} AS delivery_ms,
      response.type AS response, response.occurred_at AS responded_at,
      ${formatElapsedMs('response.occurred_at')} AS response_ms,
      response.recorded_at AS response_received_at
    FROM alarms
    LEFT JOIN LATERAL unnest(recipient_ids) AS recipient (id) ON true
    LEFT JOIN users ON users.id = recipient.id
    LEFT JOIN LATERAL (
      SELECT min(delivered_at) AS delivered_at FROM alarm_receipt_batches
      WHERE alarm_id = alarms.id AND users.id = ANY (user_ids)) AS receipt ON true
    LEFT JOIN LATERAL (
      SELECT type, occurred_at, recorded_at FROM alarm_timeline
      WHERE alarm_id = alarms.id AND user_id = users.id AND type IN ('acknowledged', 'rejected')
      ORDER BY id LIMIT 1) AS response ON true
    WHERE ${SELECTED_ALARMS}, username`,

  events: `
    SELECT ${ALARM_COLUMNS}, entry.type AS event, occurred_at, recorded_at,
      ${formatElapsedMs('occurred_at')} AS elapsed_ms, username, users.name,
      data ->> 'cause' AS cause, data ->> 'text' AS text,
      array_to_string(ARRAY(SELECT jsonb_array_elements_text(data -> 'groupNames')), '; ') AS groups
    FROM alarms
    JOIN alarm_timeline AS entry ON alarm_id = alarms.id
    LEFT JOIN users ON users.id = user_id
    WHERE ${SELECTED_ALARMS}, entry.id`,
};

export type AuditRowKind = keyof typeof AUDIT_QUERIES;
