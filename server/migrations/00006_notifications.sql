-- +goose Up
CREATE TABLE devices (
    id                 bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    token_hash         bytea NOT NULL UNIQUE,
    -- Sign-out and account deletion delete the session, which unlinks the device.
    session_id         uuid REFERENCES sessions (id) ON DELETE SET NULL,
    blocked_topic_ids  text[] NOT NULL,
    blocked_source_ids text[] NOT NULL,
    is_registered      boolean NOT NULL,
    registered_at      timestamptz NOT NULL
);
CREATE INDEX devices_session_id_index ON devices (session_id);

-- The outbox. An acknowledged row stays for a day, because it counts toward the daily limit.
-- device_id and cluster_id have no foreign keys, whose checks would cost more than the insert:
-- their ids are never reused, and reads skip a row whose device or cluster is deleted.
CREATE TABLE notifications (
    device_id       bigint NOT NULL,
    cluster_id      bigint NOT NULL,
    user_id         uuid REFERENCES users (id) ON DELETE SET NULL,
    is_acknowledged boolean NOT NULL DEFAULT false,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (device_id, cluster_id)
);
CREATE INDEX notifications_user_id_index ON notifications (user_id) WHERE user_id IS NOT NULL;

-- +goose Down
DROP TABLE notifications, devices;
