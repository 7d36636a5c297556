import type { Seeder } from './seeder.ts';

export async function seedCalendar(_seeder: Seeder): Promise<void> {}
