import type { Dependencies } from '../../src/context.ts';
import { selectRow } from '../../src/database/sql.ts';
import { seedAuditLog } from './audit.seed.ts';
import { seedCalendar } from './calendar.seed.ts';
import { seedCourses } from './courses.seed.ts';
import { seedFiles } from './files.seed.ts';
import { seedImports } from './imports.seed.ts';
import { seedActiveDates } from './insights.seed.ts';
import { seedModeration } from './moderation.seed.ts';
import { seedNotifications } from './notifications.seed.ts';
import { seedPolls } from './polls.seed.ts';
import { seedPosts } from './posts.seed.ts';
import { seedPrivacy } from './privacy.seed.ts';
import { seedRaffles } from './raffles.seed.ts';
import { seedReach } from './reach.seed.ts';
import { seedRewards } from './rewards.seed.ts';
import { createSeeder } from './seeder.ts';

// Rewards follow the features that earn points, and notifications follow everything that causes one.
const SEED_STEPS = [
  seedPosts,
  seedModeration,
  seedPolls,
  seedReach,
  seedRaffles,
  seedCourses,
  seedCalendar,
  seedFiles,
  seedRewards,
  seedActiveDates,
  seedImports,
  seedAuditLog,
  seedNotifications,
  // It deletes an account that the other steps use.
  seedPrivacy,
];

export async function seedEmptyDatabase(dependencies: Dependencies): Promise<void> {
  if (await selectRow(dependencies.pool, 'SELECT id FROM users LIMIT 1')) {
    return;
  }
  console.log('Creating the demo company…');
  const seeder = await createSeeder(dependencies);
  for (const seedFeature of SEED_STEPS) {
    await seedFeature(seeder);
  }
}
