-- The inbox. A later event of the same kind and subject renews the row instead of adding one.
CREATE TABLE notifications (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  kind ENUM(
    'post', 'poll', 'raffle', 'course', 'course_due', 'event_moved', 'event_cancelled', 'comment', 'raffle_win',
    'redemption_approved', 'redemption_delivered', 'redemption_rejected'
  ) NOT NULL,
  -- The id of the content item or the redemption.
  subject_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- NULL for a redemption, which has item_name instead.
  content_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NULL,
  item_name VARCHAR(120) NULL,
  -- The id of the job of the latest event, by which a repeated job recognises its rows.
  event_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- A comment notification groups the comments from first_event_at to last_event_at.
  first_event_at DATETIME(3) NOT NULL,
  last_event_at DATETIME(3) NOT NULL,
  is_read BOOLEAN NOT NULL DEFAULT FALSE,
  UNIQUE KEY notifications_subject (subject_id, kind, user_id),
  KEY notifications_inbox (user_id, last_event_at, id),
  KEY notifications_unread (user_id, is_read),
  KEY notifications_last_event_at (last_event_at),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (content_id) REFERENCES content_items (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE muted_push_topics (
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  topic ENUM('post', 'comment', 'poll', 'raffle', 'raffle_win', 'course', 'course_due', 'event', 'redemption') NOT NULL,
  PRIMARY KEY (user_id, topic),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- Times are HH:MM in the member's time zone.
CREATE TABLE quiet_hours (
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  is_enabled BOOLEAN NOT NULL,
  start_time CHAR(5) NOT NULL,
  end_time CHAR(5) NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE push_tokens (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  token VARCHAR(1024) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  platform ENUM('ios', 'android') NOT NULL,
  session_token_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  registered_at DATETIME(3) NOT NULL,
  UNIQUE KEY push_tokens_token (token),
  UNIQUE KEY push_tokens_session (session_token_hash),
  FOREIGN KEY (session_token_hash) REFERENCES sessions (token_hash) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- Pushes still to be sent. The rows of one token that are due together are sent as one push.
CREATE TABLE pending_pushes (
  push_token_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  notification_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- Quiet hours, a lease and a retry move it into the future.
  due_at DATETIME(3) NOT NULL,
  attempt_count TINYINT UNSIGNED NOT NULL DEFAULT 0,
  PRIMARY KEY (push_token_id, notification_id),
  KEY pending_pushes_due_at (due_at),
  FOREIGN KEY (push_token_id) REFERENCES push_tokens (id) ON DELETE CASCADE,
  FOREIGN KEY (notification_id) REFERENCES notifications (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;
