CREATE TABLE member_imports (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  file_name VARCHAR(255) NOT NULL,
  status ENUM('uploading', 'preview', 'applying', 'completed') NOT NULL,
  -- The uploader, and from the confirmation on the super admin who confirmed.
  actor_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- Counts, column names and tag names. It holds no member's data.
  preview JSON NULL,
  total_step_count INT UNSIGNED NOT NULL DEFAULT 0,
  completed_step_count INT UNSIGNED NOT NULL DEFAULT 0,
  created_count INT UNSIGNED NOT NULL DEFAULT 0,
  updated_count INT UNSIGNED NOT NULL DEFAULT 0,
  deactivated_count INT UNSIGNED NOT NULL DEFAULT 0,
  last_invitation_at DATETIME(3) NULL,
  -- When the staged rows are deleted, and with them an unconfirmed import. NULL once that has happened.
  expires_at DATETIME(3) NULL,
  created_at DATETIME(3) NOT NULL,
  KEY member_imports_created (created_at, id),
  KEY member_imports_expires (expires_at),
  FOREIGN KEY (actor_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- The file itself is never stored, and neither are its unknown columns or birth years.
CREATE TABLE member_import_rows (
  import_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  line_number INT UNSIGNED NOT NULL,
  email VARCHAR(254) COLLATE utf8mb4_bin NULL,
  outcome ENUM('create', 'update', 'unchanged', 'invalid') NOT NULL,
  parsed_row JSON NOT NULL,
  plan JSON NOT NULL,
  PRIMARY KEY (import_id, line_number),
  KEY member_import_rows_outcome (import_id, outcome, line_number),
  KEY member_import_rows_email (email, import_id),
  FOREIGN KEY (import_id) REFERENCES member_imports (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE member_import_users (
  import_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  relation ENUM('created', 'to_deactivate') NOT NULL,
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (import_id, relation, user_id),
  FOREIGN KEY (import_id) REFERENCES member_imports (id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- What a signed download link stands for. The data is read when the link is opened.
CREATE TABLE csv_exports (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  actor_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  file_name VARCHAR(255) NOT NULL,
  request JSON NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  FOREIGN KEY (actor_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;
