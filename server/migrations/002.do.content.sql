CREATE TABLE files (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  uploader_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  status ENUM('pending', 'ready', 'deleting') NOT NULL,
  kind ENUM('image', 'video', 'document') NOT NULL,
  file_name VARCHAR(255) NOT NULL,
  mime_type VARCHAR(255) NOT NULL,
  size_bytes INT UNSIGNED NOT NULL,
  -- For a video, the uploaded image that becomes its display and thumbnail variants.
  poster_file_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NULL,
  width INT UNSIGNED NULL,
  height INT UNSIGNED NULL,
  blurhash VARCHAR(64) NULL,
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (uploader_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

ALTER TABLE users ADD FOREIGN KEY (photo_file_id) REFERENCES files (id);

CREATE TABLE content_items (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  kind ENUM('post', 'poll', 'raffle', 'course', 'event', 'file_item') NOT NULL,
  author_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  title VARCHAR(120) NULL,
  status ENUM('draft', 'published', 'archived') NOT NULL,
  -- TRUE when the item has rows in content_tags.
  is_targeted BOOLEAN NOT NULL,
  is_employees_only BOOLEAN NOT NULL,
  published_at DATETIME(3) NULL,
  created_at DATETIME(3) NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  KEY content_items_created (kind, created_at, id),
  KEY content_items_status (kind, status, created_at, id),
  FOREIGN KEY (author_id) REFERENCES users (id),
  CONSTRAINT content_items_published_at CHECK (status <> 'published' OR published_at IS NOT NULL)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE content_tags (
  content_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  tag_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (content_id, tag_id),
  KEY content_tags_tag (tag_id, content_id),
  FOREIGN KEY (content_id) REFERENCES content_items (id) ON DELETE CASCADE,
  FOREIGN KEY (tag_id) REFERENCES tags (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE content_files (
  content_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  sort_index SMALLINT UNSIGNED NOT NULL,
  file_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (content_id, sort_index),
  KEY content_files_file (file_id, content_id),
  FOREIGN KEY (content_id) REFERENCES content_items (id) ON DELETE CASCADE,
  FOREIGN KEY (file_id) REFERENCES files (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- The feed's index: one row per tag of a published post or poll, or one row with the key 'everyone'.
CREATE TABLE feed_entries (
  audience_key VARCHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  published_at DATETIME(3) NOT NULL,
  content_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  is_employees_only BOOLEAN NOT NULL,
  PRIMARY KEY (audience_key, published_at, content_id),
  FOREIGN KEY (content_id) REFERENCES content_items (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;
