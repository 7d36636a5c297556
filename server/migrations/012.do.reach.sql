-- A scheduled item is a draft with a scheduled_at, so the visibility predicate hides it like any other draft.
ALTER TABLE content_items
  ADD COLUMN scheduled_at DATETIME(3) NULL,
  -- Whether the scheduled publication notifies the audience.
  ADD COLUMN should_notify BOOLEAN NOT NULL DEFAULT TRUE,
  ADD KEY content_items_scheduled (kind, scheduled_at),
  ADD CONSTRAINT content_items_scheduled_at CHECK (scheduled_at IS NULL OR (status = 'draft' AND published_at IS NULL));

ALTER TABLE posts
  ADD COLUMN is_must_read BOOLEAN NOT NULL DEFAULT FALSE,
  ADD COLUMN is_urgent BOOLEAN NOT NULL DEFAULT FALSE,
  -- Incremented when an admin asks the audience to confirm again.
  ADD COLUMN must_read_revision INT UNSIGNED NOT NULL DEFAULT 1,
  ADD COLUMN reminded_at DATETIME(3) NULL,
  ADD COLUMN pinned_at DATETIME(3) NULL,
  ADD COLUMN pinned_until DATETIME(3) NULL,
  ADD KEY posts_must_read (is_must_read),
  ADD KEY posts_pinned_until (pinned_until),
  ADD CONSTRAINT posts_urgent CHECK (is_must_read OR NOT is_urgent);

-- Both tables reference content_items, because a foreign key to posts would lock the row that every like updates.
CREATE TABLE must_read_confirmations (
  post_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  confirmed_at DATETIME(3) NOT NULL,
  PRIMARY KEY (post_id, user_id),
  FOREIGN KEY (post_id) REFERENCES content_items (id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- One row per member who has seen a post. The times are those of the first report.
CREATE TABLE post_views (
  post_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  seen_at DATETIME(3) NOT NULL,
  opened_at DATETIME(3) NULL,
  PRIMARY KEY (post_id, user_id),
  FOREIGN KEY (post_id) REFERENCES content_items (id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

ALTER TABLE notifications MODIFY kind ENUM(
  'post', 'poll', 'raffle', 'course', 'course_due', 'event_moved', 'event_cancelled', 'comment', 'raffle_win',
  'redemption_approved', 'redemption_delivered', 'redemption_rejected', 'must_read'
) NOT NULL;

ALTER TABLE muted_push_topics MODIFY topic ENUM(
  'post', 'comment', 'poll', 'raffle', 'raffle_win', 'course', 'course_due', 'event', 'redemption', 'must_read'
) NOT NULL;
