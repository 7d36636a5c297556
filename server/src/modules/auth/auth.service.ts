import { createHmac, randomInt } from 'node:crypto';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/transaction.ts';
import { ForbiddenError, InvalidInputError } from '../../http/errors.ts';
import { addMilliseconds, MINUTE_MS } from '../../lib/time.ts';
import { findUserIdByEmail, lockUsers, updateUserRow } from '../members/members.repository.ts';
import { getUser } from '../members/members.service.ts';
import type { RequestCodeInput, Session, VerifyCodeInput } from './auth.schemas.ts';
import { consumeRateLimit, refundRateLimit } from './rate-limits.service.ts';
import { createSession } from './sessions.service.ts';
import { deleteMatchingCode, recordCodeAttempt, replaceCode } from './sign-in-codes.repository.ts';
import { createSignInMail } from './sign-in-mail.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

// An unkeyed hash of six digits could be reversed by trying them all.
function hashCode({ config }: Context, email: string, code: string): string {
  return createHmac('sha256', config.SIGNING_SECRET).update(`sign-in-code:${email}:${code}`).digest('hex');
}

/** Stores a new code for `email`. It runs the same statements whether or not the address has an account. */
export async function issueSignInCode(context: Context, email: string) {
  const { database, now } = context;
  await consumeRateLimit(context, 'codesPerEmail', email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS);
  await replaceCode(database, email, hashCode(context, email, code), expiresAt);
  return { code, hasAccount: (await findUserIdByEmail(database, email)) !== undefined };
}

/** Logs a failure instead of throwing, because the response has already been sent. */
export async function sendSignInCode(
  { config, mailer, logger }: Context,
  input: RequestCodeInput,
  code: string,
) {
  const companyName = config.COMPANY_NAME;
  await mailer
    .sendMail(createSignInMail({ ...input, code, companyName, lifetimeMinutes: CODE_LIFETIME_MINUTES }))
    .catch((error: unknown) => logger.error({ err: error }, 'sending a sign-in code failed'));
}

/** Returns true once for the current code of `email`. */
async function redeemCode(context: Context, { email, code }: VerifyCodeInput): Promise<boolean> {
  const { database, now } = context;
  // Both limits count the attempt before the comparison, so that concurrent guesses cannot exceed them.
  await consumeRateLimit(context, 'failedAttemptsPerEmail', email);
  const isRedeemed =
    (await recordCodeAttempt(database, email, MAX_ATTEMPT_COUNT, now)) &&
    (await deleteMatchingCode(database, email, hashCode(context, email, code)));
  if (isRedeemed) {
    await refundRateLimit(context, 'failedAttemptsPerEmail', email);
  }
  return isRedeemed;
}

/** Call it in a transaction, once the user has proved their identity. */
export async function startSession(context: Context, userId: string): Promise<Session> {
  const { database, now } = context;
  // The lock keeps a concurrent deactivation from missing the new session.
  await lockUsers(database, [userId]);
  const user = await getUser({ ...context, actor: { id: userId } }, userId);
  if (!user.active) {
    throw new ForbiddenError(`user ${userId} is deactivated`, 'account_deactivated');
  }

  await updateUserRow(database, userId, { lastSignedInAt: now });
  return { token: await createSession(context, userId), user: { ...user, lastSignedInAt: now } };
}

export async function verifySignInCode(context: Context, input: VerifyCodeInput): Promise<Session> {
  const userId =
    (await redeemCode(context, input)) && (await findUserIdByEmail(context.database, input.email));
  if (!userId) {
    throw new InvalidInputError({ code: 'does not match an unused, unexpired code' }, 'invalid_code');
  }
  return runTransaction(context, (transactionContext) => startSession(transactionContext, userId));
}
