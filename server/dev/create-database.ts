// Runs before the watcher, which would outlive a failed start: without MySQL, `npm run dev` ends here.
import { runCommand } from '../src/cli/run-command.ts';
import { createDatabase, getDatabaseUrl } from './database.ts';

await runCommand(() => createDatabase(getDatabaseUrl()));
