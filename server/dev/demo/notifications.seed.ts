import type { Seeder } from './seeder.ts';

export async function seedNotifications(_seeder: Seeder): Promise<void> {}
