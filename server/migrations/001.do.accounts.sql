CREATE TABLE users (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  -- Binary, because the default collation equates addresses that differ by an accent.
  email VARCHAR(254) COLLATE utf8mb4_bin NOT NULL,
  name VARCHAR(120) NOT NULL,
  phone VARCHAR(32) NULL,
  birthday_day TINYINT UNSIGNED NULL,
  birthday_month TINYINT UNSIGNED NULL,
  is_birthday_hidden BOOLEAN NOT NULL DEFAULT FALSE,
  photo_file_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NULL,
  role ENUM('member', 'admin', 'superadmin') NOT NULL,
  kind ENUM('employee', 'partner') NOT NULL,
  is_active BOOLEAN NOT NULL DEFAULT TRUE,
  point_balance INT NOT NULL DEFAULT 0,
  time_zone VARCHAR(64) NULL,
  time_zone_changed_at DATETIME(3) NULL,
  locale VARCHAR(35) NULL,
  is_profile_complete BOOLEAN NOT NULL DEFAULT FALSE,
  invited_at DATETIME(3) NULL,
  last_signed_in_at DATETIME(3) NULL,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY users_email (email),
  -- The further columns let the member list search and filter without reading the rows.
  KEY users_name (name, id, is_active, last_signed_in_at, role, kind, email),
  KEY users_role (role, is_active),
  KEY users_birthday (birthday_month, birthday_day),
  CONSTRAINT users_birthday_complete CHECK ((birthday_day IS NULL) = (birthday_month IS NULL))
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE tags (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  name VARCHAR(120) COLLATE utf8mb4_0900_as_ci NOT NULL,
  dimension ENUM('sector', 'region', 'role', 'project') NOT NULL,
  UNIQUE KEY tags_dimension_name (dimension, name)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE user_tags (
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  tag_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (user_id, tag_id),
  KEY user_tags_tag (tag_id, user_id),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (tag_id) REFERENCES tags (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE sessions (
  token_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  created_at DATETIME(3) NOT NULL,
  last_used_at DATETIME(3) NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE sign_in_codes (
  email VARCHAR(254) COLLATE utf8mb4_bin PRIMARY KEY,
  code_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  attempt_count TINYINT UNSIGNED NOT NULL DEFAULT 0,
  expires_at DATETIME(3) NOT NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- The columns are those that rate-limiter-flexible's MySQL store expects.
CREATE TABLE rate_limits (
  `key` VARCHAR(255) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  points INT NOT NULL DEFAULT 0,
  expire BIGINT UNSIGNED NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- No foreign key to users: the row is inserted first, and a foreign key would lock the user out of order.
CREATE TABLE idempotency_keys (
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  idempotency_key VARCHAR(128) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  request_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  response_body JSON NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (user_id, idempotency_key),
  KEY idempotency_keys_created_at (created_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE jobs (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  kind VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  payload JSON NOT NULL,
  -- Set for a recurring job, which has one row.
  recurrence_key VARCHAR(64) CHARACTER SET ascii COLLATE ascii_bin NULL,
  -- A lease moves run_at into the future. NULL marks a job that used all its attempts.
  run_at DATETIME(3) NULL,
  attempt_count INT NOT NULL DEFAULT 0,
  last_error TEXT NULL,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY jobs_recurrence_key (recurrence_key),
  KEY jobs_run_at (run_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;
