import { describe, expect, it, onTestFinished } from 'vitest';
import { createEmptyDatabase } from '../../../test/empty-database.ts';
import { migrateDatabase } from '../../database/migrations.ts';
import { createPool } from '../../database/pool.ts';
import { executeStatement, selectRows } from '../../database/sql.ts';

const PREVIOUS_VERSION = 18;
const CREATED_AT = "'2027-03-01 09:00'";

const STORED_ROW_STATEMENTS = [
  `INSERT INTO users (id, email, name, role, kind, created_at)
   VALUES ('sam', 'sam@example.com', 'Sam', 'admin', 'employee', ${CREATED_AT})`,
  `INSERT INTO files (id, uploader_id, status, kind, file_name, mime_type, size_bytes, width, height, blurhash, created_at)
   VALUES ('picture', 'sam', 'ready', 'image', 'a.jpg', 'image/webp', 1, 800, 600, 'LKO2', ${CREATED_AT})`,
  `INSERT INTO content_items (id, kind, author_id, status, is_targeted, is_employees_only, created_at, updated_at)
   VALUES ('photo', 'post', 'sam', 'draft', FALSE, FALSE, ${CREATED_AT}, ${CREATED_AT}),
     ('text', 'post', 'sam', 'draft', FALSE, FALSE, ${CREATED_AT}, ${CREATED_AT})`,
  "INSERT INTO posts (id, type, body) VALUES ('photo', 'photo', ''), ('text', 'text', 'Hello')",
  "INSERT INTO content_files (content_id, sort_index, file_id) VALUES ('photo', 0, 'picture')",
];

describe('the migration that adds posts.files', () => {
  it('copies the files of stored posts', async () => {
    const url = await createEmptyDatabase();
    await migrateDatabase(url, PREVIOUS_VERSION);
    const pool = createPool(url, 2);
    onTestFinished(() => pool.end());
    for (const statement of STORED_ROW_STATEMENTS) {
      await executeStatement(pool, statement);
    }

    await migrateDatabase(url, PREVIOUS_VERSION + 1);

    expect(await selectRows(pool, 'SELECT id, files FROM posts ORDER BY id')).toEqual([
      {
        id: 'photo',
        files: [
          { sortIndex: 0, fileId: 'picture', kind: 'image', width: 800, height: 600, blurhash: 'LKO2' },
        ],
      },
      { id: 'text', files: null },
    ]);
  });
});
