-- Writes one notification for each device that is below the daily limit and does not block the cluster.
-- The blocks of the account count too, since another device can have added them.
WITH device_counts AS (
    SELECT device_id, count(*) AS sent_count
    FROM notifications
    WHERE created_at > @window_start
    GROUP BY device_id
), user_counts AS (
    SELECT user_id, count(DISTINCT cluster_id) AS sent_count
    FROM notifications
    WHERE created_at > @window_start AND user_id IS NOT NULL
    GROUP BY user_id
), user_blocks AS (
    SELECT user_id, array_agg(source_id) AS source_ids
    FROM source_blocks
    WHERE blocked_at IS NOT NULL AND source_id = ANY (@source_ids)
    GROUP BY user_id
)
INSERT INTO notifications (device_id, cluster_id, user_id, created_at)
SELECT devices.id, @cluster_id, users.id, @now
FROM devices
LEFT JOIN sessions ON sessions.id = devices.session_id AND sessions.expires_at > @now
LEFT JOIN users ON users.id = sessions.user_id
LEFT JOIN device_counts ON device_counts.device_id = devices.id
LEFT JOIN user_counts ON user_counts.user_id = users.id
LEFT JOIN user_blocks ON user_blocks.user_id = users.id
WHERE devices.is_registered
  AND users.push_threshold IS DISTINCT FROM 'off'
  AND coalesce(device_counts.sent_count, 0) < @daily_limit
  AND coalesce(user_counts.sent_count, 0) < @daily_limit
  AND NOT devices.blocked_topic_ids && @topic_ids
  AND NOT arraycontains(devices.blocked_source_ids || user_blocks.source_ids, @source_ids)
  AND NOT EXISTS (
      SELECT FROM topic_preferences
      WHERE topic_preferences.user_id = users.id AND state = 'block' AND topic_id = ANY (@topic_ids)
  )
