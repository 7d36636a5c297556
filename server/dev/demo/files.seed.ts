import type { Seeder } from './seeder.ts';

export async function seedFiles(_seeder: Seeder): Promise<void> {}
