-- A deleted account keeps its row, without personal data, so that its content and its ledger keep their owner.
ALTER TABLE users
  MODIFY email VARCHAR(254) COLLATE utf8mb4_bin NULL,
  -- The last day of access, in the company's time zone.
  ADD COLUMN end_date DATE NULL,
  ADD COLUMN terms_accepted_at DATETIME(3) NULL,
  ADD COLUMN deleted_at DATETIME(3) NULL,
  ADD KEY users_end_date (end_date, is_active),
  DROP KEY users_name,
  ADD KEY users_name (name, id, is_active, last_signed_in_at, role, kind, email, deleted_at),
  ADD CONSTRAINT users_deleted_email CHECK ((deleted_at IS NULL) = (email IS NOT NULL)),
  ADD CONSTRAINT users_deleted_inactive CHECK (deleted_at IS NULL OR NOT is_active);

CREATE TABLE company_settings (
  id TINYINT UNSIGNED PRIMARY KEY,
  terms_url VARCHAR(2000) NULL,
  privacy_policy_url VARCHAR(2000) NULL,
  contact_email VARCHAR(254) NULL,
  CONSTRAINT company_settings_single_row CHECK (id = 1)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci;
