CREATE TABLE point_rules (
  reason ENUM('like', 'comment', 'poll', 'raffle_entry', 'lesson', 'course') PRIMARY KEY,
  amount INT UNSIGNED NOT NULL,
  daily_cap INT UNSIGNED NULL
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

INSERT INTO point_rules (reason, amount, daily_cap) VALUES
  ('like', 1, 20),
  ('comment', 2, 10),
  ('poll', 5, NULL),
  ('raffle_entry', 2, NULL),
  ('lesson', 5, NULL),
  ('course', 50, NULL);

CREATE TABLE point_entries (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  amount INT NOT NULL,
  reason ENUM('like', 'comment', 'poll', 'raffle_entry', 'lesson', 'course', 'redemption', 'refund', 'admin') NOT NULL,
  ref_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NULL,
  is_reversal BOOLEAN NOT NULL,
  -- What the entry was for, as the member saw it then. It outlives the item and the member's access to it.
  description VARCHAR(500) NULL,
  -- The date in the member's time zone, by which daily caps count.
  local_date DATE NOT NULL,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY point_entries_once (user_id, reason, ref_id, is_reversal),
  KEY point_entries_daily (user_id, local_date, reason, is_reversal),
  KEY point_entries_history (user_id, created_at, id),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;
