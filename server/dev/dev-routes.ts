import express, { type Router } from 'express';
import { z } from 'zod';
import { createContext, type Dependencies } from '../src/context.ts';
import { runTransaction } from '../src/database/transaction.ts';
import { startSession } from '../src/modules/auth/auth.service.ts';
import { findUserIdByEmail } from '../src/modules/members/members.repository.ts';
import type { RecordingMailer } from './recording-mailer.ts';

const emailQuerySchema = z.object({ email: z.string() });

/** Routes for the end-to-end tests: start a session without a code, and read the mails sent to an address. */
export function createDevRouter(dependencies: Dependencies, mailer: RecordingMailer): Router {
  const router = express.Router();

  router.post('/sessions', async (request, response) => {
    const { email } = emailQuerySchema.parse(request.query);
    const context = createContext(dependencies);
    const userId = await findUserIdByEmail(context.database, email);
    if (!userId) {
      throw new Error(`no user has email ${email}`);
    }
    response.json(
      await runTransaction(context, (transactionContext) => startSession(transactionContext, userId)),
    );
  });

  router.get('/mails', (request, response) => {
    const { email } = emailQuerySchema.parse(request.query);
    response.json(mailer.mails.filter((mail) => mail.to === email));
  });

  return router;
}
