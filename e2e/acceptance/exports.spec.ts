import { createMember } from '../support/api';
import { chooseCourseAction, createDraftCourse, openCourseList } from '../support/course-builder';
import { downloadCsv } from '../support/imports';
import { createTeam, publishPost } from '../support/posts';
import { openPostAction } from '../support/reach';
import { expect, getButton, test } from '../support/test';

test('a course report is exported', async ({ page }) => {
  const { admin, tag, course } = await createDraftCourse({ status: 'published' });
  await createMember({ name: 'Dara Day', tagIds: [tag.id] });
  await openCourseList(page, admin);
  await chooseCourseAction(page, course.title, 'Course report');

  expect(await downloadCsv(page)).toContain('Dara Day');
});

test('the confirmations of a must-read post are exported', async ({ page }) => {
  const { tag, member } = await createTeam();
  const title = `Rules for ${tag.name}`;
  await publishPost(tag, { title, isMustRead: true });
  await openPostAction(page, title, 'See reach');
  await getButton(page, 'See confirmations').click();

  expect(await downloadCsv(page)).toContain(member.user.name);
});
