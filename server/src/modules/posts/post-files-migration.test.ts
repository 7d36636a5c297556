import { describe, expect, it } from 'vitest';
import { migrateStoredRows } from '../../../test/migration.ts';

const CREATED_AT = "'2027-03-01 09:00'";

const INSERT_SQL = `
  INSERT INTO users (id, email, name, role, kind, created_at)
  VALUES ('sam', 'sam@example.com', 'Sam', 'admin', 'employee', ${CREATED_AT});
  INSERT INTO files (id, uploader_id, status, kind, file_name, mime_type, size_bytes, width, height, blurhash, created_at)
  VALUES ('picture', 'sam', 'ready', 'image', 'a.jpg', 'image/webp', 1, 800, 600, 'LKO2', ${CREATED_AT});
  INSERT INTO content_items (id, kind, author_id, status, is_targeted, is_employees_only, created_at, updated_at)
  VALUES ('photo', 'post', 'sam', 'draft', FALSE, FALSE, ${CREATED_AT}, ${CREATED_AT}),
    ('text', 'post', 'sam', 'draft', FALSE, FALSE, ${CREATED_AT}, ${CREATED_AT});
  INSERT INTO posts (id, type, body) VALUES ('photo', 'photo', ''), ('text', 'text', 'Hello');
  INSERT INTO content_files (content_id, sort_index, file_id) VALUES ('photo', 0, 'picture')`;

describe('the migration that adds posts.files', () => {
  it('copies the files of stored posts', async () => {
    const selectValues = await migrateStoredRows(19, INSERT_SQL);

    expect(await selectValues('SELECT id, files FROM posts ORDER BY id')).toEqual([
      [
        'photo',
        [{ sortIndex: 0, fileId: 'picture', kind: 'image', width: 800, height: 600, blurhash: 'LKO2' }],
      ],
      ['text', null],
    ]);
  });
});
