import type { Seeder } from './seeder.ts';

export async function seedPolls(_seeder: Seeder): Promise<void> {}
