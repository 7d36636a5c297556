-- A copy of the post's rows of content_files and files. It cannot go stale, since an attached file never changes.
ALTER TABLE posts ADD COLUMN files JSON NULL;

UPDATE posts SET files = (
  SELECT JSON_ARRAYAGG(JSON_OBJECT(
    'sortIndex', content_files.sort_index, 'fileId', files.id, 'kind', files.kind,
    'width', files.width, 'height', files.height, 'blurhash', files.blurhash))
  FROM content_files JOIN files ON files.id = content_files.file_id
  WHERE content_files.content_id = posts.id
);
