CREATE TABLE courses (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  description VARCHAR(2000) NOT NULL,
  cover_file_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NULL,
  pass_score TINYINT UNSIGNED NOT NULL,
  due_day_count SMALLINT UNSIGNED NULL,
  -- Incremented by every save, so that an editor can detect another editor's save.
  version INT UNSIGNED NOT NULL,
  editor_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  FOREIGN KEY (id) REFERENCES content_items (id) ON DELETE CASCADE,
  FOREIGN KEY (cover_file_id) REFERENCES files (id),
  FOREIGN KEY (editor_id) REFERENCES users (id),
  CONSTRAINT courses_pass_score CHECK (pass_score <= 100)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE course_modules (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  course_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  sort_index SMALLINT UNSIGNED NOT NULL,
  title VARCHAR(120) NOT NULL,
  FOREIGN KEY (course_id) REFERENCES courses (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- A step is the unit of progress. It has one row with the same id in lessons or in quizzes.
CREATE TABLE course_steps (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  course_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  module_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  kind ENUM('lesson', 'quiz') NOT NULL,
  sort_index SMALLINT UNSIGNED NOT NULL,
  KEY course_steps_course (course_id, kind),
  FOREIGN KEY (module_id) REFERENCES course_modules (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE lessons (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  title VARCHAR(120) NOT NULL,
  kind ENUM('text', 'image', 'video') NOT NULL,
  content MEDIUMTEXT NOT NULL,
  file_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NULL,
  youtube_url VARCHAR(2000) NULL,
  FOREIGN KEY (id) REFERENCES course_steps (id) ON DELETE CASCADE,
  FOREIGN KEY (file_id) REFERENCES files (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE quizzes (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  -- An array of { id, prompt, choices, correctIndex }, which is only read and written whole.
  questions JSON NOT NULL,
  question_count SMALLINT UNSIGNED AS (JSON_LENGTH(questions)) STORED,
  FOREIGN KEY (id) REFERENCES course_steps (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- A row exists from the member's first completed lesson or quiz attempt.
CREATE TABLE course_enrollments (
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  course_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  last_activity_at DATETIME(3) NOT NULL,
  PRIMARY KEY (user_id, course_id),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (course_id) REFERENCES courses (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- A completed lesson or a passed quiz.
CREATE TABLE step_completions (
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  course_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  step_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  completed_at DATETIME(3) NOT NULL,
  PRIMARY KEY (user_id, course_id, step_id),
  FOREIGN KEY (user_id, course_id) REFERENCES course_enrollments (user_id, course_id) ON DELETE CASCADE,
  FOREIGN KEY (step_id) REFERENCES course_steps (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE quiz_attempts (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  quiz_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  score TINYINT UNSIGNED NOT NULL,
  -- The date in the member's time zone, by which the daily limit counts.
  local_date DATE NOT NULL,
  created_at DATETIME(3) NOT NULL,
  KEY quiz_attempts_user (user_id, quiz_id, local_date, score),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (quiz_id) REFERENCES quizzes (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- The title and the name are copies from the day of issue, so a certificate outlives its course.
CREATE TABLE certificates (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  course_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NULL,
  code CHAR(8) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  course_title VARCHAR(120) NOT NULL,
  recipient_name VARCHAR(120) NOT NULL,
  issued_at DATETIME(3) NOT NULL,
  UNIQUE KEY certificates_once (user_id, course_id),
  UNIQUE KEY certificates_code (code),
  KEY certificates_course (course_id, user_id),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (course_id) REFERENCES courses (id) ON DELETE SET NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- Records that a member was reminded of a course's due date.
CREATE TABLE course_reminders (
  course_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (course_id, user_id),
  FOREIGN KEY (course_id) REFERENCES courses (id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- The reminder job finds new hires by their joining time.
CREATE INDEX users_joining_time ON users (created_at);
