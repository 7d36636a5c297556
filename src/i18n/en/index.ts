import { audit } from './audit';
import { auth } from './auth';
import { calendar } from './calendar';
import { common, commonErrors, forms, states, time, units } from './common';
import { content } from './content';
import { courseAdmin } from './course-admin';
import { courses } from './courses';
import { csvExports } from './csv-exports';
import { feed } from './feed';
import { files } from './files';
import { imports } from './imports';
import { insights } from './insights';
import { media } from './media';
import { members } from './members';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { points } from './points';
import { polls } from './polls';
import { posts } from './posts';
import { privacy } from './privacy';
import { raffles } from './raffles';
import { reach } from './reach';
import { rewards } from './rewards';
import { search } from './search';
import { shell } from './shell';
import { tags } from './tags';

export const en = {
  common,
  forms,
  states,
  time,
  units,
  shell,
  audit,
  auth,
  calendar,
  content,
  courseAdmin,
  courses,
  csvExports,
  feed,
  files,
  insights,
  imports,
  media,
  members,
  moderation,
  notifications,
  points,
  polls,
  posts,
  privacy,
  raffles,
  reach,
  rewards,
  search,
  tags,
  /** Keyed by the API's error codes. */
  errors: {
    ...commonErrors,
    ...auth.errors,
    ...calendar.errors,
    ...courseAdmin.errors,
    ...courses.errors,
    ...files.errors,
    ...imports.errors,
    ...media.errors,
    ...members.errors,
    ...moderation.errors,
    ...notifications.errors,
    ...points.errors,
    ...polls.errors,
    ...posts.errors,
    ...raffles.errors,
    ...reach.errors,
    ...rewards.errors,
    ...tags.errors,
  },
};
