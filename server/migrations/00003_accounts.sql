-- +goose Up
CREATE TABLE users (
    id                        uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email                     text NOT NULL UNIQUE,
    password_hash             text,
    display_name              text,
    -- display_name without case, accents, spaces and punctuation.
    display_name_key          text UNIQUE,
    rules_accepted_at         timestamptz,
    role                      text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'moderator')),
    suspended_at              timestamptz,
    ad_free_until             timestamptz,
    push_threshold            text NOT NULL DEFAULT 'prominent' CHECK (push_threshold IN ('prominent', 'off')),
    push_threshold_changed_at timestamptz NOT NULL DEFAULT 'epoch',
    collapsed_mode            boolean NOT NULL DEFAULT false,
    collapsed_mode_changed_at timestamptz NOT NULL DEFAULT 'epoch',
    created_at                timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);
CREATE INDEX sessions_expires_at_index ON sessions (expires_at);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);

-- In the four synced tables, a row whose value column (state, blocked_at, saved_at) is NULL is a
-- tombstone: its changed_at stops an older operation from recreating the item.
CREATE TABLE topic_preferences (
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    topic_id   text NOT NULL REFERENCES topics (id) ON DELETE CASCADE,
    state      text CHECK (state IN ('follow', 'block')),
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, topic_id)
);

CREATE TABLE source_blocks (
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    source_id  text NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    blocked_at timestamptz,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, source_id)
);

-- cluster_id has no foreign key: retention can remove a cluster that a signed-out reader saved,
-- and signing in must not take it from their device.
CREATE TABLE saved_clusters (
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    cluster_id bigint NOT NULL,
    saved_at   timestamptz,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, cluster_id)
);
CREATE INDEX saved_clusters_cluster_id_index ON saved_clusters (cluster_id);

-- The community migration adds post_id's foreign key.
CREATE TABLE saved_posts (
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    post_id    uuid NOT NULL,
    saved_at   timestamptz,
    changed_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, post_id)
);
CREATE INDEX saved_posts_post_id_index ON saved_posts (post_id);

-- +goose Down
DROP TABLE saved_posts, saved_clusters, source_blocks, topic_preferences, sign_in_codes, sessions, users;
