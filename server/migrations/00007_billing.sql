-- +goose Up
-- One row per App Store transaction or Google Play purchase token.
CREATE TABLE purchases (
    store           text NOT NULL CHECK (store IN ('app_store', 'google_play')),
    id              text NOT NULL,
    subscription_id text NOT NULL,
    -- The row outlives its account, so that a refunded receipt stays refused.
    user_id         uuid REFERENCES users (id) ON DELETE SET NULL,
    expires_at      timestamptz NOT NULL,
    grace_until     timestamptz,
    is_revoked      boolean NOT NULL,
    reported_at     timestamptz NOT NULL,
    access_until    timestamptz GENERATED ALWAYS AS
        (CASE WHEN NOT is_revoked THEN greatest(expires_at, grace_until) END) STORED,
    PRIMARY KEY (store, id)
);
CREATE INDEX purchases_subscription_id_index ON purchases (store, subscription_id);
CREATE INDEX purchases_user_id_index ON purchases (user_id);

-- +goose Down
DROP TABLE purchases;
