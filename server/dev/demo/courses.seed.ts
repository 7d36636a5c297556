import type { z } from 'zod';
import { createCourseSchema, type AdminCourse } from '../../src/modules/courses/admin-courses.schemas.ts';
import { createCourse, updateCourse } from '../../src/modules/courses/admin-courses.service.ts';
import { completeLesson } from '../../src/modules/courses/progress.service.ts';
import { submitQuiz } from '../../src/modules/courses/quizzes.service.ts';
import { uploadDemoClip } from './clip.ts';
import {
  buildFireModules,
  buildFleetModules,
  buildSafetyModules,
  CUSTOMER_CARE_DRAFT_MODULES,
  DATA_MODULES,
  FEEDBACK_MODULES,
  WELCOME_MODULES,
} from './course-content.ts';
import { COURSE_ILLUSTRATIONS } from './course-illustrations.ts';
import type { DemoUsername } from './people.ts';
import type { Seeder } from './seeder.ts';

type Quiz = NonNullable<AdminCourse['modules'][number]['quiz']>;

interface Learner {
  username: DemoUsername;
  dayOffset: number;
  /** Defaults to all of them. */
  stepCount?: number;
  /** Wrong answers in each quiz that has more than three questions. */
  mistakeCount?: number;
}

interface DemoCourse extends z.input<typeof createCourseSchema> {
  coverSvg: string;
  dayOffset: number;
  learners: Learner[];
}

function attemptQuiz(seeder: Seeder, { username, dayOffset }: Learner, quiz: Quiz, mistakeCount: number) {
  const answers = quiz.questions.map(({ id, choices, correctIndex }, index) => ({
    questionId: id,
    choiceIndex: ((correctIndex ?? 0) + (index < mistakeCount ? 1 : 0)) % choices.length,
  }));
  return seeder.runAs(username, dayOffset, (context) => submitQuiz(context, quiz.id, { answers }));
}

async function takeSteps(seeder: Seeder, course: AdminCourse, learner: Learner): Promise<void> {
  const { username, dayOffset, stepCount, mistakeCount = 0 } = learner;
  const steps = course.modules.flatMap(({ lessons, quiz }) => [...lessons, ...(quiz ? [quiz] : [])]);
  for (const step of steps.slice(0, stepCount)) {
    if ('questions' in step) {
      await attemptQuiz(seeder, learner, step, step.questions.length > 3 ? mistakeCount : 0);
    } else {
      await seeder.runAs(username, dayOffset, (context) => completeLesson(context, step.id));
    }
  }
}

async function seedCourse(seeder: Seeder, { coverSvg, dayOffset, learners, ...fields }: DemoCourse) {
  const coverFileId = await seeder.uploadIllustration(coverSvg);
  const input = createCourseSchema.parse({ status: 'published', coverFileId, ...fields });
  const course = await seeder.runAs('lia', dayOffset, (context) => createCourse(context, input));
  await Promise.all(learners.map((learner) => takeSteps(seeder, course, learner)));
  return course;
}

export async function seedCourses(seeder: Seeder): Promise<void> {
  const [postureFileId, mapFileId, videoFileId] = await Promise.all([
    seeder.uploadIllustration(COURSE_ILLUSTRATIONS.liftingPosture),
    seeder.uploadIllustration(COURSE_ILLUSTRATIONS.evacuationMap),
    uploadDemoClip(seeder),
  ]);

  await seedCourse(seeder, {
    title: 'Welcome to the team',
    description: 'Where we come from, how we work and who to ask in your first week.',
    coverSvg: COURSE_ILLUSTRATIONS.compass,
    dayOffset: -150,
    modules: WELCOME_MODULES,
    learners: [
      { username: 'sam', dayOffset: -125 },
      { username: 'alex', dayOffset: -140 },
      { username: 'noor', dayOffset: -95 },
      { username: 'sule', dayOffset: -60 },
    ],
  });

  await seedCourse(seeder, {
    title: 'Giving useful feedback',
    description: 'Short, kind and specific: how to tell a colleague what worked and what did not.',
    coverSvg: COURSE_ILLUSTRATIONS.speechBubbles,
    dayOffset: -100,
    isEmployeesOnly: true,
    modules: FEEDBACK_MODULES,
    learners: [
      { username: 'sam', dayOffset: -65 },
      { username: 'alex', dayOffset: -90 },
      { username: 'maya', dayOffset: -30, stepCount: 1 },
    ],
  });

  const archivedCourse = await seedCourse(seeder, {
    title: 'Fire safety at the old depot',
    description: 'Replaced by "Fire safety and evacuation" when we moved.',
    coverSvg: COURSE_ILLUSTRATIONS.evacuationMap,
    dayOffset: -170,
    modules: buildFireModules(mapFileId),
    learners: [{ username: 'sam', dayOffset: -95 }],
  });
  await seeder.runAs('lia', -41, (context) =>
    updateCourse(context, archivedCourse.id, { status: 'archived' }),
  );

  await seedCourse(seeder, {
    title: 'Fire safety and evacuation',
    description: 'What to do in the first minute, and how to get out of the building.',
    coverSvg: COURSE_ILLUSTRATIONS.extinguisher,
    dayOffset: -32,
    dueDayCount: 30,
    modules: buildFireModules(mapFileId),
    learners: [
      { username: 'alex', dayOffset: -20 },
      { username: 'tomas', dayOffset: -28 },
      { username: 'noor', dayOffset: -12 },
      { username: 'bruno', dayOffset: -6, stepCount: 1 },
    ],
  });

  const dataCourse = await seedCourse(seeder, {
    title: 'Protecting customer data',
    description:
      'Every label holds personal data. Learn how to handle it, and what to do when something goes wrong.',
    coverSvg: COURSE_ILLUSTRATIONS.shield,
    dayOffset: -45,
    modules: DATA_MODULES,
    learners: [
      { username: 'sam', dayOffset: -33, stepCount: 1 },
      { username: 'alex', dayOffset: -35, stepCount: 3, mistakeCount: 1 },
      { username: 'ana', dayOffset: -15 },
    ],
  });
  // Sam has used all of today's tries at this quiz.
  for (const quiz of dataCourse.modules.flatMap((module) => module.quiz ?? [])) {
    for (const mistakeCount of [3, 2, 2]) {
      await attemptQuiz(seeder, { username: 'sam', dayOffset: -0.0002 }, quiz, mistakeCount);
    }
  }

  await seedCourse(seeder, {
    title: 'Warehouse safety essentials',
    description: 'Everyone goes home in one piece. Twenty minutes on equipment, forklifts and lifting.',
    coverSvg: COURSE_ILLUSTRATIONS.helmet,
    dayOffset: -9,
    dueDayCount: 14,
    tagIds: seeder.getTagIds(['Region South', 'Logistics']),
    modules: buildSafetyModules(postureFileId),
    learners: [
      { username: 'sam', dayOffset: -0.0001, stepCount: 3 },
      { username: 'alex', dayOffset: -1, stepCount: 6 },
      { username: 'tomas', dayOffset: -8, mistakeCount: 1 },
      { username: 'daniel', dayOffset: -5, mistakeCount: 3 },
      { username: 'jamal', dayOffset: -4 },
      { username: 'victor', dayOffset: -2, mistakeCount: 4 },
      { username: 'priya', dayOffset: -3, stepCount: 2 },
    ],
  });

  await seedCourse(seeder, {
    title: 'Our electric vans',
    description: 'Five minutes on working around the new fleet.',
    coverSvg: COURSE_ILLUSTRATIONS.battery,
    dayOffset: -2,
    modules: buildFleetModules(videoFileId),
    learners: [{ username: 'bruno', dayOffset: -1 }],
  });

  await seedCourse(seeder, {
    title: 'Handling difficult calls',
    description: 'How to turn a complaint into a solved problem.',
    coverSvg: COURSE_ILLUSTRATIONS.headset,
    dayOffset: -1,
    status: 'draft',
    tagIds: seeder.getTagIds(['Customer care']),
    modules: CUSTOMER_CARE_DRAFT_MODULES,
    learners: [],
  });
}
