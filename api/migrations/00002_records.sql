-- +goose Up
-- A cursor is the epoch and a version. `server reset-epoch` replaces the epoch after a restore.
CREATE TABLE sync_epoch (
    singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epoch DEFAULT VALUES;

-- The highest version that was assigned to a record of the user.
ALTER TABLE users ADD COLUMN sync_version bigint NOT NULL DEFAULT 0;

-- The columns, constraints and indexes that every record table copies.
CREATE TEMPORARY TABLE record_columns (
    owner_id uuid NOT NULL,
    version bigint NOT NULL CHECK (version > 0),
    updated_at timestamptz NOT NULL,
    -- The length of the record's JSON, so that a pull can limit a page's size before it reads the records.
    byte_count integer NOT NULL,
    deleted boolean NOT NULL,
    id text COLLATE "C" NOT NULL CHECK (char_length(id) BETWEEN 1 AND 128),
    PRIMARY KEY (owner_id, id)
) ON COMMIT DROP;
-- The predicate holds for every row. It keeps the planner from using this index for a lookup by owner_id and id.
CREATE INDEX ON record_columns (owner_id, version) WHERE version IS NOT NULL;

CREATE TABLE preferences (
    LIKE record_columns INCLUDING ALL,
    unit_system text NOT NULL CHECK (unit_system IN ('metric', 'imperial')),
    health_sync_enabled boolean NOT NULL,
    water_reminder jsonb CHECK (jsonb_typeof(water_reminder) = 'object'),
    CHECK (id = 'preferences'),
    FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE goals (
    LIKE record_columns INCLUDING ALL,
    kcal integer NOT NULL CHECK (kcal BETWEEN 800 AND 6000),
    protein_g integer NOT NULL CHECK (protein_g BETWEEN 0 AND 1500),
    fat_g integer NOT NULL CHECK (fat_g BETWEEN 0 AND 1500),
    carbs_g integer NOT NULL CHECK (carbs_g BETWEEN 0 AND 1500),
    water_ml integer NOT NULL CHECK (water_ml BETWEEN 500 AND 6000),
    CHECK (id ~ '^\d{4}-\d{2}-\d{2}$'),
    FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE products (
    LIKE record_columns INCLUDING ALL,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    brand text CHECK (char_length(brand) <= 80),
    kcal100 double precision NOT NULL CHECK (kcal100 BETWEEN 0 AND 900),
    protein100 double precision NOT NULL CHECK (protein100 BETWEEN 0 AND 100),
    fat100 double precision NOT NULL CHECK (fat100 BETWEEN 0 AND 100),
    carbs100 double precision NOT NULL CHECK (carbs100 BETWEEN 0 AND 100),
    serving_g double precision CHECK (serving_g > 0 AND serving_g <= 5000),
    source text NOT NULL CHECK (source IN ('user', 'reference', 'shared')),
    ref_code text CHECK (char_length(ref_code) BETWEEN 1 AND 120),
    portions jsonb CHECK (jsonb_array_length(portions) <= 20),
    FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE recipes (
    LIKE record_columns INCLUDING ALL,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    servings integer NOT NULL CHECK (servings BETWEEN 1 AND 50),
    notes text CHECK (char_length(notes) <= 10000),
    cooked_weight_g double precision CHECK (cooked_weight_g > 0 AND cooked_weight_g <= 500000),
    source text CHECK (source IN ('user', 'shared')),
    ingredients jsonb NOT NULL CHECK (jsonb_array_length(ingredients) <= 100),
    FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE templates (
    LIKE record_columns INCLUDING ALL,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    source text CHECK (source IN ('user', 'shared')),
    items jsonb NOT NULL CHECK (jsonb_array_length(items) <= 50),
    FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE diary_entries (
    LIKE record_columns INCLUDING ALL,
    date date NOT NULL,
    meal text NOT NULL CHECK (meal IN ('breakfast', 'lunch', 'dinner', 'snack')),
    item_type text NOT NULL CHECK (item_type IN ('product', 'recipe', 'manual')),
    item_id text CHECK (char_length(item_id) BETWEEN 1 AND 128),
    name_snapshot text NOT NULL CHECK (char_length(name_snapshot) BETWEEN 1 AND 80),
    grams double precision CHECK (grams > 0 AND grams <= 5000),
    portion jsonb CHECK (jsonb_typeof(portion) = 'object'),
    kcal double precision NOT NULL CHECK (kcal BETWEEN 0 AND 45000),
    protein double precision NOT NULL CHECK (protein BETWEEN 0 AND 5000),
    fat double precision NOT NULL CHECK (fat BETWEEN 0 AND 5000),
    carbs double precision NOT NULL CHECK (carbs BETWEEN 0 AND 5000),
    logged_at timestamptz NOT NULL,
    source text CHECK (source = 'import'),
    CHECK (item_type = 'manual' OR (item_id IS NOT NULL AND grams IS NOT NULL)),
    FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE water_entries (
    LIKE record_columns INCLUDING ALL,
    date date NOT NULL,
    ml integer NOT NULL CHECK (ml BETWEEN 1 AND 3000),
    logged_at timestamptz NOT NULL,
    FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE habits (
    LIKE record_columns INCLUDING ALL,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    weekdays jsonb NOT NULL CHECK (jsonb_array_length(weekdays) BETWEEN 1 AND 7 AND weekdays <@ '[0,1,2,3,4,5,6]'),
    previous_schedules jsonb CHECK (jsonb_array_length(previous_schedules) <= 1000),
    reminder_time text CHECK (reminder_time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
    archived boolean NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE habit_checks (
    LIKE record_columns INCLUDING ALL,
    habit_id text NOT NULL CHECK (char_length(habit_id) BETWEEN 1 AND 128),
    date date NOT NULL,
    done boolean NOT NULL,
    CHECK (id = habit_id || ':' || to_char(date::timestamp, 'YYYY-MM-DD')),
    FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE
);

CREATE VIEW record_versions (record_type, owner_id, version, byte_count) AS
SELECT 'preferences'::text, owner_id, version, byte_count FROM preferences
UNION ALL SELECT 'goals'::text, owner_id, version, byte_count FROM goals
UNION ALL SELECT 'product'::text, owner_id, version, byte_count FROM products
UNION ALL SELECT 'recipe'::text, owner_id, version, byte_count FROM recipes
UNION ALL SELECT 'template'::text, owner_id, version, byte_count FROM templates
UNION ALL SELECT 'diaryEntry'::text, owner_id, version, byte_count FROM diary_entries
UNION ALL SELECT 'waterEntry'::text, owner_id, version, byte_count FROM water_entries
UNION ALL SELECT 'habit'::text, owner_id, version, byte_count FROM habits
UNION ALL SELECT 'habitCheck'::text, owner_id, version, byte_count FROM habit_checks;
