-- One row per member and company date on which they used the app. The Overview's job deletes rows after 90 days.
CREATE TABLE active_dates (
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  date DATE NOT NULL,
  PRIMARY KEY (user_id, date),
  KEY active_dates_date (date),
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- Earlier use is known only from these traces. They count on their UTC date, since SQL lacks COMPANY_TIME_ZONE.
INSERT INTO active_dates (user_id, date)
SELECT id, DATE(last_signed_in_at) FROM users WHERE last_signed_in_at IS NOT NULL
UNION SELECT user_id, DATE(last_used_at) FROM sessions
UNION SELECT user_id, DATE(seen_at) FROM post_views;

ALTER TABLE daily_totals ADD COLUMN active_member_count INT UNSIGNED NOT NULL DEFAULT 0;

UPDATE daily_totals
SET active_member_count = (SELECT COUNT(*) FROM active_dates WHERE active_dates.date = daily_totals.date);
