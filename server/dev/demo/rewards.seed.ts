import type { Seeder } from './seeder.ts';

export async function seedRewards(_seeder: Seeder): Promise<void> {}
