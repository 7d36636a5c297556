import { parseArgs } from 'node:util';
import { z } from 'zod';
import { databaseUrlSchema, parseEnvironment } from '../config.ts';
import { assertDatabaseMigrated } from '../database/migrations.ts';
import { createPool } from '../database/pool.ts';
import { createId } from '../lib/ids.ts';
import { titleSchema } from '../lib/schemas.ts';
import { recordAuditEvent } from '../modules/audit/audit.service.ts';
import { upsertSuperadmin } from '../modules/members/admin-members.repository.ts';
import { emailSchema } from '../modules/members/members.schemas.ts';
import { runCommand } from './run-command.ts';

const USAGE = 'Usage: npm run create-superadmin -- --email ADDRESS --name NAME';

function parseOptions() {
  const { values } = parseArgs({ options: { email: { type: 'string' }, name: { type: 'string' } } });
  const result = z.object({ email: emailSchema, name: titleSchema }).safeParse(values);
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `--${issue.path.join('.')}: ${issue.message}`);
    throw new Error([...lines, USAGE].join('\n'));
  }
  return result.data;
}

await runCommand(async () => {
  const { email, name } = parseOptions();
  const { DATABASE_URL } = parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), process.env);
  await assertDatabaseMigrated(DATABASE_URL);

  const pool = createPool(DATABASE_URL);
  const database = await pool.getConnection();
  try {
    const now = new Date();
    await database.beginTransaction();
    const { id } = await upsertSuperadmin(database, { id: createId(), email, name, createdAt: now });
    await recordAuditEvent({ database, now }, { action: 'superadmin_appointed', memberId: id });
    await database.commit();
  } finally {
    database.release();
    await pool.end();
  }
  console.log(`${email} is a super admin and can sign in to the app.`);
});
