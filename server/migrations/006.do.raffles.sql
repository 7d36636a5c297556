CREATE TABLE raffles (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  prize VARCHAR(120) NOT NULL,
  rules TEXT NOT NULL,
  draw_at DATETIME(3) NOT NULL,
  status ENUM('open', 'drawn', 'cancelled') NOT NULL DEFAULT 'open',
  entry_count INT UNSIGNED NOT NULL DEFAULT 0,
  winner_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NULL,
  cancellation_reason ENUM('no_entries', 'admin') NULL,
  -- When the raffle was drawn or cancelled.
  ended_at DATETIME(3) NULL,
  KEY raffles_status (status, draw_at, id),
  KEY raffles_draw_at (draw_at, id),
  KEY raffles_ended_at (ended_at, id),
  FOREIGN KEY (id) REFERENCES content_items (id) ON DELETE CASCADE,
  FOREIGN KEY (winner_id) REFERENCES users (id),
  CONSTRAINT raffles_winner CHECK ((status = 'drawn') = (winner_id IS NOT NULL)),
  CONSTRAINT raffles_cancellation CHECK ((status = 'cancelled') = (cancellation_reason IS NOT NULL)),
  CONSTRAINT raffles_end CHECK ((status = 'open') = (ended_at IS NULL))
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE raffle_entries (
  raffle_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (raffle_id, user_id),
  FOREIGN KEY (raffle_id) REFERENCES raffles (id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;
