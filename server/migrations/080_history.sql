-- The message and the location, without case and accents. The server writes it, so that the result
-- does not depend on the database's locale.
ALTER TABLE alarms ADD COLUMN search_text text NOT NULL DEFAULT '';

-- Tokens are hashes, so a query compares the row's own values as well.

-- The substrings of min_length to 3 characters of each word. pg_trgm cannot find shorter ones.
CREATE FUNCTION get_text_tokens(search_text text, min_length integer) RETURNS integer[]
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  tokens integer[] := '{}';
  word text;
BEGIN
  FOREACH word IN ARRAY string_to_array(search_text, ' ') LOOP
    FOR gram_length IN min_length..3 LOOP
      FOR start_index IN 1..length(word) - gram_length + 1 LOOP
        tokens := tokens || hashtext(substr(word, start_index, gram_length));
      END LOOP;
    END LOOP;
  END LOOP;
  RETURN tokens;
END
$$;

CREATE FUNCTION get_query_tokens(words text[], alarm_type text) RETURNS integer[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
  SELECT unnest(get_text_tokens(word, least(length(word), 3))) FROM unnest(words) AS word
  UNION SELECT hashtext('type:' || alarm_type) WHERE alarm_type IS NOT NULL);

CREATE FUNCTION get_period_token(period_sec integer, period_index bigint) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN hashtext(period_sec::text || ':' || period_index::text);

-- The periods are PERIODS_SEC of historyRepository.ts. The high COST keeps the planner on the index.
-- PARALLEL UNSAFE stops that cost from launching workers, which take longer than the query.
CREATE FUNCTION get_alarm_tokens(search_text text, alarm_type text, created_at timestamptz)
RETURNS integer[] LANGUAGE plpgsql IMMUTABLE PARALLEL UNSAFE COST 100000
SET search_path FROM CURRENT AS $$
DECLARE
  tokens integer[] := get_text_tokens(search_text, 1) || hashtext('type:' || alarm_type);
  created_at_sec bigint := floor(extract(epoch FROM created_at));
  period_sec integer;
BEGIN
  FOREACH period_sec IN ARRAY ARRAY[64, 512, 4096, 32768, 262144, 2097152] LOOP
    tokens := tokens || get_period_token(period_sec, created_at_sec / period_sec);
  END LOOP;
  RETURN tokens;
END
$$;

-- Partial indexes: an alarm enters them when it is cleared, so intake does not pay for them.
CREATE INDEX alarms_history_search ON alarms
  USING gin (get_alarm_tokens(search_text, type, created_at), recipient_ids)
  WITH (gin_pending_list_limit = 256) WHERE cleared_at IS NOT NULL;
CREATE INDEX alarms_history_time ON alarms (created_at) WHERE cleared_at IS NOT NULL;
