import { describe, expect, it } from 'vitest';
import { migrateStoredRows } from '../../../test/migration.ts';

const CREATED_AT = "'2027-03-10 12:00:00'";

const INSERT_SQL = `
  INSERT INTO users (id, email, name, birthday_day, birthday_month, is_birthday_hidden, role, kind, created_at) VALUES
    ('ana', 'ana@example.com', 'Ana', 14, 3, FALSE, 'admin', 'employee', ${CREATED_AT}),
    ('bo', 'bo@example.com', 'Bo', 14, 3, TRUE, 'member', 'employee', ${CREATED_AT});
  INSERT INTO tags (id, name, dimension) VALUES ('north', 'North', 'region');
  INSERT INTO user_tags (user_id, tag_id) VALUES ('ana', 'north'), ('bo', 'north');
  INSERT INTO content_items (id, kind, status, is_targeted, author_id, is_employees_only, published_at, created_at, updated_at)
  SELECT items.*, 'ana', FALSE, ${CREATED_AT}, ${CREATED_AT}, ${CREATED_AT} FROM (VALUES
    ROW('course', 'course', 'published', TRUE), ROW('draft', 'course', 'draft', FALSE),
    ROW('event', 'event', 'published', FALSE), ROW('file-1', 'file_item', 'published', FALSE),
    ROW('file-2', 'file_item', 'published', FALSE), ROW('file-3', 'file_item', 'published', TRUE)) AS items;
  INSERT INTO content_tags (content_id, tag_id) VALUES ('course', 'north'), ('file-3', 'north');
  INSERT INTO events (id, kind, starts_at) VALUES ('event', 'event', ${CREATED_AT});
  INSERT INTO file_items (id, kind, directory_name, file_name, mime_type, file_count, size_bytes, uploaded_at)
  SELECT id, 'document', 'Manuals', 'a.pdf', 'application/pdf', 1, 1, ${CREATED_AT} FROM content_items WHERE kind = 'file_item';
  INSERT INTO courses (id, description, pass_score, version, editor_id)
  SELECT id, '', 70, 1, 'ana' FROM content_items WHERE kind = 'course';
  INSERT INTO course_modules (id, course_id, sort_index, title) VALUES ('a', 'course', 1, 'Test'), ('b', 'course', 0, 'Basics');
  INSERT INTO course_steps (id, course_id, module_id, kind, sort_index) VALUES
    ('c', 'course', 'b', 'lesson', 1), ('d', 'course', 'b', 'lesson', 0), ('e', 'course', 'a', 'quiz', 0);
  INSERT INTO lessons (id, title, kind, content) VALUES ('c', 'Say "olá" 👋', 'text', ''), ('d', 'Intro', 'video', '');
  INSERT INTO quizzes (id, questions) VALUES ('e', '[{}, {}]')`;

describe('the migration that adds the audience indexes', () => {
  it('derives the entries, counts, outlines and birthdays of stored rows', async () => {
    const selectValues = await migrateStoredRows(17, INSERT_SQL);

    expect({
      courseEntries: await selectValues('SELECT audience_key, content_id FROM course_entries'),
      eventEntries: await selectValues('SELECT audience_key, content_id FROM event_entries'),
      directoryCounts: await selectValues(
        'SELECT audience_key, item_count FROM file_directory_counts ORDER BY 1',
      ),
      birthdays: await selectValues('SELECT user_id, listed_birthday FROM user_tags ORDER BY 1'),
      outlines: await selectValues('SELECT step_count, CAST(outline AS JSON) FROM courses ORDER BY id'),
    }).toEqual({
      courseEntries: [['north', 'course']],
      eventEntries: [['everyone', 'event']],
      directoryCounts: [
        ['everyone', 2],
        ['north', 1],
      ],
      birthdays: [
        ['ana', 314],
        ['bo', 0],
      ],
      outlines: [
        [
          3,
          [
            {
              id: 'b',
              title: 'Basics',
              lessons: [
                { id: 'd', title: 'Intro', kind: 'video' },
                { id: 'c', title: 'Say "olá" 👋', kind: 'text' },
              ],
              quiz: null,
            },
            { id: 'a', title: 'Test', lessons: [], quiz: { id: 'e', questionCount: 2 } },
          ],
        ],
        [0, []],
      ],
    });
  });
});
