import type { Seeder } from './seeder.ts';

export async function seedPosts(_seeder: Seeder): Promise<void> {}
