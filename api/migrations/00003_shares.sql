-- +goose Up
CREATE TABLE shares (
    code text PRIMARY KEY CHECK (code ~ '^[A-Z2-7]{10}$'),
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    item_type text NOT NULL CHECK (item_type IN ('product', 'recipe', 'template')),
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    snapshot jsonb,
    revoked boolean NOT NULL,
    open_count bigint NOT NULL CHECK (open_count >= 0),
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    CHECK (revoked = (snapshot IS NULL))
);
CREATE INDEX ON shares (owner_id);
CREATE INDEX ON shares (expires_at);
