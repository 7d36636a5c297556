-- InnoDB does not read ahead in a scan that includes a BLOB, so search scans this index instead of the table.
ALTER TABLE search_entries
  ADD COLUMN short_text VARBINARY(3000) AS (IF(LENGTH(folded_text) <= 3000, folded_text, NULL)) VIRTUAL;

CREATE INDEX search_entries_short_text ON search_entries (kind, published_at DESC, content_id DESC, short_text);

-- Reports read the few users who are outside an audience: the deactivated and the partners.
CREATE INDEX users_eligibility ON users (is_active, kind);
