CREATE TABLE file_items (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  kind ENUM('document', 'gallery') NOT NULL,
  -- A directory exists while an item names it.
  directory_name VARCHAR(120) COLLATE utf8mb4_0900_as_ci NOT NULL,
  -- These summarise the item's files, which never change once ready. The name and type are those of the first.
  file_name VARCHAR(255) NOT NULL,
  mime_type VARCHAR(255) NOT NULL,
  file_count SMALLINT UNSIGNED NOT NULL,
  size_bytes BIGINT UNSIGNED NOT NULL,
  -- When a file was last added or replaced.
  uploaded_at DATETIME(3) NOT NULL,
  KEY file_items_uploaded (uploaded_at, id),
  KEY file_items_kind (kind, uploaded_at, id),
  KEY file_items_directory (directory_name, uploaded_at, id),
  FOREIGN KEY (id) REFERENCES content_items (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;
