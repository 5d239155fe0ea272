-- +goose Up
CREATE TABLE posts (
    id             uuid PRIMARY KEY,
    author_id      uuid REFERENCES users (id) ON DELETE SET NULL,
    type           text NOT NULL CHECK (type IN ('story', 'poll')),
    title          text NOT NULL,
    body           text,
    link           text,
    topic_ids      text[] NOT NULL DEFAULT '{}',
    -- Visible comments.
    comment_count  integer NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
    -- Visible comments plus votes of the last 24 hours. Writes increment it; a job expires them.
    activity_count integer NOT NULL DEFAULT 0,
    hidden_at      timestamptz,
    status         text GENERATED ALWAYS AS (CASE WHEN hidden_at IS NULL THEN 'visible' ELSE 'hidden' END) STORED,
    created_at     timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX posts_created_at_index ON posts (created_at, id);
CREATE INDEX posts_activity_count_index ON posts (activity_count, created_at, id);
CREATE INDEX posts_author_id_index ON posts (author_id, created_at, id);
CREATE INDEX posts_hidden_at_index ON posts (hidden_at, id) WHERE hidden_at IS NOT NULL;

ALTER TABLE saved_posts
    ADD CONSTRAINT saved_posts_post_id_fkey FOREIGN KEY (post_id) REFERENCES posts (id) ON DELETE CASCADE;

CREATE TABLE poll_options (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    post_id    uuid NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
    position   smallint NOT NULL,
    text       text NOT NULL,
    vote_count integer NOT NULL DEFAULT 0 CHECK (vote_count >= 0),
    UNIQUE (post_id, id)
);

CREATE TABLE poll_votes (
    post_id    uuid NOT NULL,
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    option_id  uuid NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (post_id, user_id),
    FOREIGN KEY (post_id, option_id) REFERENCES poll_options (post_id, id) ON DELETE CASCADE
);
CREATE INDEX poll_votes_user_id_index ON poll_votes (user_id);
CREATE INDEX poll_votes_created_at_index ON poll_votes (created_at);

-- Triggers maintain vote_count because account deletion removes votes through a cascade.
-- +goose StatementBegin
CREATE FUNCTION update_vote_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    change record;
BEGIN
    -- The fixed order prevents a deadlock between concurrent account deletions.
    FOR change IN SELECT option_id, count(*) AS vote_count FROM changed_votes GROUP BY option_id ORDER BY option_id LOOP
        UPDATE poll_options
        SET vote_count = vote_count + CASE TG_OP WHEN 'INSERT' THEN change.vote_count ELSE -change.vote_count END
        WHERE id = change.option_id;
    END LOOP;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER poll_votes_insert_trigger AFTER INSERT ON poll_votes
    REFERENCING NEW TABLE AS changed_votes FOR EACH STATEMENT EXECUTE FUNCTION update_vote_counts();
CREATE TRIGGER poll_votes_delete_trigger AFTER DELETE ON poll_votes
    REFERENCING OLD TABLE AS changed_votes FOR EACH STATEMENT EXECUTE FUNCTION update_vote_counts();

CREATE TABLE comments (
    id         uuid PRIMARY KEY,
    cluster_id bigint REFERENCES clusters (id) ON DELETE CASCADE,
    post_id    uuid REFERENCES posts (id) ON DELETE CASCADE,
    author_id  uuid REFERENCES users (id) ON DELETE SET NULL,
    text       text NOT NULL,
    hidden_at  timestamptz,
    status     text GENERATED ALWAYS AS (CASE WHEN hidden_at IS NULL THEN 'visible' ELSE 'hidden' END) STORED,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (num_nonnulls(cluster_id, post_id) = 1)
);
CREATE INDEX comments_cluster_id_index ON comments (cluster_id, created_at, id) WHERE cluster_id IS NOT NULL;
CREATE INDEX comments_post_id_index ON comments (post_id, created_at, id) WHERE post_id IS NOT NULL;
CREATE INDEX comments_author_id_index ON comments (author_id, status);
CREATE INDEX comments_created_at_index ON comments (created_at, id) WHERE hidden_at IS NULL;
CREATE INDEX comments_hidden_at_index ON comments (hidden_at, id) WHERE hidden_at IS NOT NULL;

CREATE TABLE tags (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    cluster_id bigint NOT NULL REFERENCES clusters (id) ON DELETE CASCADE,
    topic_id   text NOT NULL REFERENCES topics (id),
    user_id    uuid REFERENCES users (id) ON DELETE SET NULL,
    UNIQUE (cluster_id, topic_id, user_id)
);
CREATE INDEX tags_user_id_index ON tags (user_id);
CREATE INDEX topics_tag_phrases_index ON topics USING gin (search_phrases) WHERE kind <> 'general';

-- Stored apart from tags, so that badge progress survives the deletion of old clusters.
CREATE TABLE user_tag_counts (
    user_id   uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    tag_count integer NOT NULL CHECK (tag_count >= 0)
);

-- A tag that a moderator removed cannot be added again.
CREATE TABLE removed_tags (
    cluster_id bigint NOT NULL REFERENCES clusters (id) ON DELETE CASCADE,
    topic_id   text NOT NULL REFERENCES topics (id) ON DELETE CASCADE,
    PRIMARY KEY (cluster_id, topic_id)
);

CREATE TABLE badges (
    id          text PRIMARY KEY,
    position    smallint GENERATED BY DEFAULT AS IDENTITY,
    name        text NOT NULL,
    description text NOT NULL,
    rule        text NOT NULL CHECK (rule IN ('posts', 'polls', 'comments', 'tags')),
    threshold   integer NOT NULL CHECK (threshold > 0)
);
INSERT INTO badges (id, name, description, rule, threshold) VALUES
    ('first-post',    'First post',    'Publish your first post',  'posts',    1),
    ('columnist',     'Columnist',     'Publish 10 posts',         'posts',    10),
    ('first-comment', 'First comment', 'Write your first comment', 'comments', 1),
    ('regular',       'Regular',       'Write 10 comments',        'comments', 10),
    ('commenter',     'Commenter',     'Write 50 comments',        'comments', 50),
    ('first-poll',    'First poll',    'Create your first poll',   'polls',    1),
    ('poll-maker',    'Poll maker',    'Create 10 polls',          'polls',    10),
    ('first-tag',     'First tag',     'Add your first tag',       'tags',     1),
    ('scout',         'Scout',         'Add 25 tags',              'tags',     25),
    ('tagger',        'Tagger',        'Add 100 tags',             'tags',     100);

CREATE TABLE user_badges (
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    badge_id   text NOT NULL REFERENCES badges (id) ON DELETE CASCADE,
    awarded_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, badge_id)
);

CREATE TABLE member_blocks (
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    member_id  uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE CHECK (member_id <> user_id),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, member_id)
);
CREATE INDEX member_blocks_member_id_index ON member_blocks (member_id);

-- Open reports only. The generated columns delete a report with its target.
CREATE TABLE reports (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    target_type text NOT NULL CHECK (target_type IN ('post', 'comment', 'member')),
    target_id   uuid NOT NULL,
    reporter_id uuid REFERENCES users (id) ON DELETE SET NULL,
    reason      text NOT NULL CHECK (reason IN ('spam', 'abuse', 'hate', 'misinformation', 'other')),
    created_at  timestamptz NOT NULL,
    post_id     uuid GENERATED ALWAYS AS (CASE target_type WHEN 'post' THEN target_id END) STORED
                REFERENCES posts (id) ON DELETE CASCADE,
    comment_id  uuid GENERATED ALWAYS AS (CASE target_type WHEN 'comment' THEN target_id END) STORED
                REFERENCES comments (id) ON DELETE CASCADE,
    member_id   uuid GENERATED ALWAYS AS (CASE target_type WHEN 'member' THEN target_id END) STORED
                REFERENCES users (id) ON DELETE CASCADE,
    UNIQUE (target_type, target_id, reporter_id)
);
CREATE INDEX reports_reporter_id_index ON reports (reporter_id);
CREATE INDEX reports_post_id_index ON reports (post_id);
CREATE INDEX reports_comment_id_index ON reports (comment_id);
CREATE INDEX reports_member_id_index ON reports (member_id);

-- target_id has no foreign key, so that the record outlives its target. A tag's is CLUSTER_ID/TOPIC_ID.
CREATE TABLE moderation_actions (
    id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    moderator_id uuid REFERENCES users (id) ON DELETE SET NULL,
    action       text NOT NULL CHECK (action IN ('hide', 'restore', 'dismiss', 'suspend', 'unsuspend', 'remove')),
    target_type  text NOT NULL CHECK (target_type IN ('post', 'comment', 'member', 'tag')),
    target_id    text NOT NULL,
    created_at   timestamptz NOT NULL
);
CREATE INDEX moderation_actions_moderator_id_index ON moderation_actions (moderator_id);

CREATE INDEX users_suspended_at_index ON users (suspended_at, id) WHERE suspended_at IS NOT NULL;

-- +goose Down
DROP INDEX users_suspended_at_index, topics_tag_phrases_index;
ALTER TABLE saved_posts DROP CONSTRAINT saved_posts_post_id_fkey;
DELETE FROM saved_posts;
DROP TABLE moderation_actions, reports, member_blocks, user_badges, badges, removed_tags, user_tag_counts, tags,
    comments, poll_votes, poll_options, posts;
DROP FUNCTION update_vote_counts;
