-- Selects the devices that accept notifications and are below the daily limit.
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
), user_topic_blocks AS (
    SELECT user_id, array_agg(topic_id) AS topic_ids FROM topic_preferences WHERE state = 'block' GROUP BY user_id
), user_source_blocks AS (
    SELECT user_id, array_agg(source_id) AS source_ids FROM source_blocks WHERE blocked_at IS NOT NULL GROUP BY user_id
)
SELECT devices.id AS device_id,
       users.id AS user_id,
       coalesce(device_counts.sent_count, 0) AS device_sent_count,
       coalesce(user_counts.sent_count, 0) AS user_sent_count,
       devices.blocked_topic_ids || user_topic_blocks.topic_ids AS blocked_topic_ids,
       devices.blocked_source_ids || user_source_blocks.source_ids AS blocked_source_ids
FROM devices
LEFT JOIN sessions ON sessions.id = devices.session_id AND sessions.expires_at > @now
LEFT JOIN users ON users.id = sessions.user_id
LEFT JOIN device_counts ON device_counts.device_id = devices.id
LEFT JOIN user_counts ON user_counts.user_id = users.id
LEFT JOIN user_topic_blocks ON user_topic_blocks.user_id = users.id
LEFT JOIN user_source_blocks ON user_source_blocks.user_id = users.id
WHERE devices.is_registered
  AND users.push_threshold IS DISTINCT FROM 'off'
  AND coalesce(device_counts.sent_count, 0) < @daily_limit
  AND coalesce(user_counts.sent_count, 0) < @daily_limit
