-- Indexes of published content by audience, like feed_entries: one row per tag, or one with the key 'everyone'.
CREATE TABLE course_entries (
  audience_key VARCHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  content_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  is_employees_only BOOLEAN NOT NULL,
  published_at DATETIME(3) NOT NULL,
  due_day_count SMALLINT UNSIGNED NULL,
  PRIMARY KEY (audience_key, content_id),
  FOREIGN KEY (content_id) REFERENCES content_items (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

INSERT INTO course_entries (audience_key, content_id, is_employees_only, published_at, due_day_count)
SELECT COALESCE(tag_id, 'everyone'), id, is_employees_only, published_at, due_day_count
FROM courses JOIN content_items USING (id) LEFT JOIN content_tags ON content_id = id
WHERE status = 'published';

-- Commemorative dates have no rows.
CREATE TABLE event_entries (
  audience_key VARCHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  content_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  is_employees_only BOOLEAN NOT NULL,
  starts_at DATETIME(3) NOT NULL,
  last_at DATETIME(3) NOT NULL,
  -- Whether the event lasts more than a day. The other events of a month lie in one short range of starts_at.
  is_multi_day BOOLEAN NOT NULL,
  PRIMARY KEY (audience_key, is_multi_day, starts_at, content_id),
  FOREIGN KEY (content_id) REFERENCES content_items (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

INSERT INTO event_entries (audience_key, content_id, is_employees_only, starts_at, last_at, is_multi_day)
SELECT COALESCE(tag_id, 'everyone'), id, is_employees_only, starts_at, last_at, last_at > starts_at + INTERVAL 1 DAY
FROM events JOIN content_items USING (id) LEFT JOIN content_tags ON content_id = id
WHERE status = 'published' AND events.kind = 'event';

CREATE TABLE file_entries (
  audience_key VARCHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  content_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  is_employees_only BOOLEAN NOT NULL,
  kind ENUM('document', 'gallery') NOT NULL,
  directory_name VARCHAR(120) COLLATE utf8mb4_0900_as_ci NOT NULL,
  uploaded_at DATETIME(3) NOT NULL,
  -- Items with the same hash have the same tags.
  tags_hash BINARY(32) NOT NULL,
  PRIMARY KEY (audience_key, uploaded_at, content_id),
  KEY file_entries_directory (audience_key, directory_name, uploaded_at, content_id, is_employees_only),
  KEY file_entries_kind (audience_key, kind, uploaded_at, content_id, is_employees_only),
  FOREIGN KEY (content_id) REFERENCES content_items (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

INSERT INTO file_entries (audience_key, content_id, is_employees_only, kind, directory_name, uploaded_at, tags_hash)
SELECT COALESCE(tag_id, 'everyone'), id, is_employees_only, file_items.kind, directory_name, uploaded_at,
  (SELECT UNHEX(SHA2(COALESCE(JSON_ARRAYAGG(tag_id), ''), 256)) FROM content_tags WHERE content_id = file_items.id)
FROM file_items JOIN content_items USING (id) LEFT JOIN content_tags ON content_id = id
WHERE status = 'published';

-- The number of rows in file_entries for each value of the primary key.
CREATE TABLE file_directory_counts (
  audience_key VARCHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  directory_name VARCHAR(120) COLLATE utf8mb4_0900_as_ci NOT NULL,
  tags_hash BINARY(32) NOT NULL,
  is_employees_only BOOLEAN NOT NULL,
  item_count INT NOT NULL,
  PRIMARY KEY (audience_key, directory_name, tags_hash, is_employees_only)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

INSERT INTO file_directory_counts (audience_key, directory_name, tags_hash, is_employees_only, item_count)
SELECT audience_key, directory_name, tags_hash, is_employees_only, COUNT(*) FROM file_entries
GROUP BY audience_key, directory_name, tags_hash, is_employees_only;

ALTER TABLE courses
  ADD COLUMN step_count SMALLINT UNSIGNED NOT NULL DEFAULT 0,
  -- The modules as a list of courses shows them, in JSON. As text, MySQL need not serialise it for each read.
  ADD COLUMN outline MEDIUMTEXT NOT NULL DEFAULT ('[]');

-- JSON_ARRAYAGG has no defined order, so the arrays are built with GROUP_CONCAT.
SET SESSION group_concat_max_len = 16777215;

UPDATE courses SET
  step_count = (SELECT COUNT(*) FROM course_steps WHERE course_id = courses.id),
  outline = (
    SELECT CONCAT('[', COALESCE(GROUP_CONCAT(JSON_OBJECT(
      'id', modules.id,
      'title', modules.title,
      'lessons', (
        SELECT CAST(CONCAT('[', COALESCE(GROUP_CONCAT(
          JSON_OBJECT('id', lessons.id, 'title', lessons.title, 'kind', lessons.kind) ORDER BY steps.sort_index
        ), ''), ']') AS JSON)
        FROM course_steps AS steps JOIN lessons USING (id) WHERE steps.module_id = modules.id),
      'quiz', (
        SELECT JSON_OBJECT('id', quizzes.id, 'questionCount', quizzes.question_count)
        FROM course_steps AS steps JOIN quizzes USING (id) WHERE steps.module_id = modules.id)
    ) ORDER BY modules.sort_index), ''), ']')
    FROM course_modules AS modules WHERE modules.course_id = courses.id);

-- The birthday as the number MMDD while the calendar may list it, and 0 otherwise.
ALTER TABLE users
  ADD COLUMN listed_birthday SMALLINT UNSIGNED
    AS (IF(is_active AND NOT is_birthday_hidden, COALESCE(100 * birthday_month + birthday_day, 0), 0)) STORED NOT NULL,
  DROP KEY users_birthday,
  ADD KEY users_birthday (listed_birthday, name, id, photo_file_id),
  ADD UNIQUE KEY users_id_birthday (id, listed_birthday);

ALTER TABLE user_tags ADD COLUMN listed_birthday SMALLINT UNSIGNED NOT NULL;

UPDATE user_tags JOIN users ON users.id = user_tags.user_id SET user_tags.listed_birthday = users.listed_birthday;

-- The foreign key refuses a wrong copy of listed_birthday, and updates the copy when the user changes.
ALTER TABLE user_tags
  ADD KEY user_tags_birthday (tag_id, listed_birthday),
  ADD CONSTRAINT user_tags_user_birthday FOREIGN KEY (user_id, listed_birthday)
    REFERENCES users (id, listed_birthday) ON UPDATE CASCADE;
