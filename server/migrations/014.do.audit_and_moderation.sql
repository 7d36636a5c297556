-- Append-only. It has no foreign keys: one to users would take a lock outside the order of lockUsers, and an entry
-- outlives the content that it names.
CREATE TABLE audit_events (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  category VARCHAR(16) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- NULL when a job or a server command made the change.
  actor_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NULL,
  -- The member whom the change concerns.
  member_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NULL,
  -- The action and its values, as auditDetailsSchema describes them.
  details JSON NOT NULL,
  created_at DATETIME(3) NOT NULL,
  KEY audit_events_created (created_at, id),
  KEY audit_events_category (category, created_at, id),
  KEY audit_events_actor (actor_id, created_at, id),
  KEY audit_events_member (member_id, created_at, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

ALTER TABLE posts ADD COLUMN are_comments_enabled BOOLEAN NOT NULL DEFAULT TRUE;

-- Deleting or removing a comment deletes its reports.
CREATE TABLE comment_reports (
  comment_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  reporter_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  reason ENUM('harassment', 'inappropriate', 'confidential', 'spam', 'other') NOT NULL,
  -- A dismissed row stays, so that the same member cannot put the comment back in the queue.
  is_dismissed BOOLEAN NOT NULL DEFAULT FALSE,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (comment_id, reporter_id),
  KEY comment_reports_open (is_dismissed, comment_id, created_at),
  FOREIGN KEY (comment_id) REFERENCES comments (id) ON DELETE CASCADE,
  FOREIGN KEY (reporter_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE user_blocks (
  blocker_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  blocked_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  FOREIGN KEY (blocker_id) REFERENCES users (id),
  FOREIGN KEY (blocked_id) REFERENCES users (id),
  CONSTRAINT user_blocks_other_user CHECK (blocker_id <> blocked_id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;
