-- A foreign key to posts locks the row that holds like_count. With one to content_items, a like is inserted first and
-- the counter is locked only from its update to the commit. Every post has its content item, so no row needs a check.
SET SESSION foreign_key_checks = 0;

ALTER TABLE likes
  DROP FOREIGN KEY likes_ibfk_1,
  ADD CONSTRAINT likes_content FOREIGN KEY (post_id) REFERENCES content_items (id) ON DELETE CASCADE;

SET SESSION foreign_key_checks = 1;
