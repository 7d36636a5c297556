import { z } from 'zod';
import { databaseUrlSchema, parseEnvironment } from '../config.ts';
import { migrateDatabase } from '../database/migrations.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const { DATABASE_URL } = parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), process.env);
  const migrationCount = await migrateDatabase(DATABASE_URL);
  console.log(`Migrations applied: ${migrationCount}`);
});
