-- +goose Up
CREATE TABLE feedback_messages (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id    uuid REFERENCES users (id) ON DELETE SET NULL,
    text       text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 2000),
    created_at timestamptz NOT NULL
);
CREATE INDEX feedback_messages_user_id_index ON feedback_messages (user_id);

-- +goose Down
DROP TABLE feedback_messages;
