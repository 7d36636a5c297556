import express, { type Router } from 'express';
import { z } from 'zod';
import { createContext, type Dependencies } from '../src/context.ts';
import { createSession } from '../src/modules/auth/sessions.service.ts';
import { findUserByEmail } from '../src/modules/members/members.repository.ts';
import { presentUser } from '../src/modules/members/members.service.ts';
import type { RecordingMailer } from './recording-mailer.ts';

const emailQuerySchema = z.object({ email: z.string() });

/** Routes for the end-to-end tests: start a session without a code, and read the mails sent to an address. */
export function createDevRouter(dependencies: Dependencies, mailer: RecordingMailer): Router {
  const router = express.Router();

  router.post('/sessions', async (request, response) => {
    const { email } = emailQuerySchema.parse(request.query);
    const context = createContext(dependencies);
    const user = await findUserByEmail(context.database, email);
    if (!user) {
      throw new Error(`no user has email ${email}`);
    }
    response.json({ token: await createSession(context, user.id), user: presentUser(context, user) });
  });

  router.get('/mails', (request, response) => {
    const { email } = emailQuerySchema.parse(request.query);
    response.json(mailer.mails.filter((mail) => mail.to === email));
  });

  return router;
}
