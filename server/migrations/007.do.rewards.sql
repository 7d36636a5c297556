CREATE TABLE store_items (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  name VARCHAR(120) NOT NULL,
  description VARCHAR(2000) NOT NULL,
  image_file_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NULL,
  cost INT NOT NULL,
  stock INT NOT NULL,
  is_active BOOLEAN NOT NULL,
  is_employees_only BOOLEAN NOT NULL,
  created_at DATETIME(3) NOT NULL,
  KEY store_items_cost (is_active, cost, id),
  KEY store_items_name (name, id),
  FOREIGN KEY (image_file_id) REFERENCES files (id),
  CONSTRAINT store_items_cost_positive CHECK (cost > 0),
  CONSTRAINT store_items_stock_not_negative CHECK (stock >= 0)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

CREATE TABLE redemptions (
  id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  user_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  item_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- The name and the cost are those of the day of the redemption.
  item_name VARCHAR(120) NOT NULL,
  cost INT NOT NULL,
  status ENUM('pending', 'approved', 'delivered', 'rejected') NOT NULL,
  member_note VARCHAR(500) NULL,
  created_at DATETIME(3) NOT NULL,
  closed_at DATETIME(3) NULL,
  KEY redemptions_user (user_id, created_at, id),
  KEY redemptions_status (status, created_at, id),
  KEY redemptions_created (created_at, id),
  KEY redemptions_closed (closed_at, id),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (item_id) REFERENCES store_items (id),
  CONSTRAINT redemptions_closed_at CHECK ((status IN ('delivered', 'rejected')) = (closed_at IS NOT NULL))
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;

-- The timeline: one row for each status that a redemption has had.
CREATE TABLE redemption_events (
  redemption_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  status ENUM('pending', 'approved', 'delivered', 'rejected') NOT NULL,
  actor_id CHAR(26) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  note VARCHAR(500) NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (redemption_id, status),
  FOREIGN KEY (redemption_id) REFERENCES redemptions (id),
  FOREIGN KEY (actor_id) REFERENCES users (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;
