-- One row per searchable item that has been published. A search reads one kind in key order until its page is full.
CREATE TABLE search_entries (
  kind ENUM('post', 'poll', 'course', 'event', 'file_item') NOT NULL,
  published_at DATETIME(3) NOT NULL,
  content_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- UTF-8 without case and accents. LIKE compares bytes several times faster than it applies a collation.
  folded_text MEDIUMBLOB NOT NULL,
  PRIMARY KEY (kind, published_at DESC, content_id DESC),
  FOREIGN KEY (content_id) REFERENCES content_items (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- A recurring job writes the four tables below. They have no foreign keys, so the job locks no tag or post.
CREATE TABLE daily_totals (
  date DATE PRIMARY KEY,
  issued_points BIGINT NOT NULL,
  spent_points BIGINT NOT NULL,
  certificate_count INT UNSIGNED NOT NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE activity_totals (
  day_count TINYINT UNSIGNED PRIMARY KEY,
  member_count INT UNSIGNED NOT NULL,
  active_member_count INT UNSIGNED NOT NULL,
  computed_at DATETIME(3) NOT NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE tag_reach_totals (
  day_count TINYINT UNSIGNED NOT NULL,
  tag_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  member_count INT UNSIGNED NOT NULL,
  reached_member_count INT UNSIGNED NOT NULL,
  PRIMARY KEY (day_count, tag_id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE must_read_totals (
  post_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  unconfirmed_count INT UNSIGNED NOT NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- Replaces the implicit index of the foreign key, and yields each member's latest view with one lookup.
CREATE INDEX post_views_user ON post_views (user_id, seen_at);

CREATE INDEX certificates_issued_at ON certificates (issued_at);
