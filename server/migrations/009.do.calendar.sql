CREATE TABLE events (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  kind ENUM('event', 'commemorative') NOT NULL,
  description VARCHAR(2000) NULL,
  location VARCHAR(120) NULL,
  starts_at DATETIME(3) NULL,
  ends_at DATETIME(3) NULL,
  -- The last instant that an event covers.
  last_at DATETIME(3) AS (COALESCE(ends_at, starts_at)) STORED,
  -- For a yearly date, its first occurrence.
  date DATE NULL,
  is_yearly BOOLEAN NOT NULL DEFAULT FALSE,
  KEY events_interval (last_at, starts_at),
  KEY events_date (date, is_yearly),
  FOREIGN KEY (id) REFERENCES content_items (id) ON DELETE CASCADE,
  CONSTRAINT events_kind_fields CHECK (
    (kind = 'event') = (starts_at IS NOT NULL) AND (kind = 'commemorative') = (date IS NOT NULL)
  ),
  CONSTRAINT events_end_after_start CHECK (ends_at > starts_at)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- Covers the calendar's birthday statements, which read a twelfth of all users.
ALTER TABLE users
  DROP KEY users_birthday,
  ADD KEY users_birthday (birthday_month, birthday_day, is_active, is_birthday_hidden, name, photo_file_id);
