-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE CHECK (char_length(email) <= 254),
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- One row per mail. Only a user's latest row holds a usable code; the others count toward the daily limit.
CREATE TABLE password_resets (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL,
    remaining_attempts integer NOT NULL CHECK (remaining_attempts >= 0),
    requested_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_resets (user_id);

-- The key is a keyed hash because addresses without an account are counted too.
CREATE TABLE login_throttles (
    email_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL CHECK (attempt_count >= 0),
    expires_at timestamptz NOT NULL
);

CREATE TABLE deleted_accounts (
    user_id uuid PRIMARY KEY,
    expires_at timestamptz NOT NULL
);
