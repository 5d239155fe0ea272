-- +goose Up
CREATE TABLE job_runs (
    name           text PRIMARY KEY,
    interval_start timestamptz NOT NULL
);

CREATE TABLE rate_limit_events (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    key_hash   bytea NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX rate_limit_events_key_hash_index ON rate_limit_events (key_hash, expires_at);

-- +goose Down
DROP TABLE rate_limit_events, job_runs;
