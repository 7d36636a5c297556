import type { Seeder } from './seeder.ts';

export async function seedCourses(_seeder: Seeder): Promise<void> {}
