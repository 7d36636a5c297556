import type { Seeder } from './seeder.ts';

export async function seedRaffles(_seeder: Seeder): Promise<void> {}
