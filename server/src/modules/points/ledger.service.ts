// Every function that writes here runs in the caller's transaction, after `lockUsers` has locked the user.
import type { ActorContext, Context } from '../../context.ts';
import { createId } from '../../lib/ids.ts';
import { getLocalDate } from '../../lib/time.ts';
import {
  findUnreversedAward,
  getAwardState,
  getPointAccount,
  insertPointEntry,
  type EntryKey,
} from './ledger.repository.ts';
import type { AwardReason, PointsChange } from './ledger.schemas.ts';

interface Account {
  pointBalance: number;
  /** Today in the member's time zone. */
  localDate: string;
}

type Entry = EntryKey & { id?: string; amount: number; description: string | null; isReversal?: boolean };

export async function getAccount({ database, config, now }: Context, userId: string): Promise<Account> {
  const { pointBalance, timeZone } = await getPointAccount(database, userId);
  return { pointBalance, localDate: getLocalDate(now, timeZone ?? config.COMPANY_TIME_ZONE) };
}

async function writeEntry({ database, now }: Context, account: Account, entry: Entry): Promise<PointsChange> {
  if (entry.amount !== 0) {
    await insertPointEntry(database, {
      id: createId(),
      isReversal: false,
      ...entry,
      localDate: account.localDate,
      createdAt: now,
    });
  }
  return { pointsDelta: entry.amount, pointBalance: account.pointBalance + entry.amount };
}

/** Changes a balance by an amount that no rule decides: a redemption, a refund or an adjustment. */
export async function addPointEntry(context: Context, entry: Entry): Promise<PointsChange> {
  return writeEntry(context, await getAccount(context, entry.userId), entry);
}

type Award = EntryKey<AwardReason> & { description: string | null };

async function writeAward(context: Context, award: Award, localDate: string): Promise<PointsChange> {
  const { pointBalance, amount, dailyCap, todayAwardCount, isAwarded } = await getAwardState(
    context.database,
    award,
    localDate,
  );
  const isCapReached = dailyCap !== null && todayAwardCount >= dailyCap;
  return writeEntry(
    context,
    { pointBalance, localDate },
    { ...award, amount: isAwarded || isCapReached ? 0 : amount },
  );
}

/** Awards the rule's amount, unless this `refId` was rewarded before or today's cap is reached. */
export async function awardPoints(context: Context, award: Award): Promise<PointsChange> {
  const { localDate } = await getAccount(context, award.userId);
  return writeAward(context, award, localDate);
}

/** Like `awardPoints`, with one statement less, since the actor's time zone is known. */
export function awardActorPoints(context: ActorContext, award: Omit<Award, 'userId'>): Promise<PointsChange> {
  const { actor, now } = context;
  return writeAward(context, { ...award, userId: actor.id }, getLocalDate(now, actor.timeZone));
}

/** Takes back exactly what was awarded for `refId`, once. The balance may become negative. */
export async function reversePoints(context: Context, key: EntryKey<AwardReason>): Promise<PointsChange> {
  const award = await findUnreversedAward(context.database, key);
  return addPointEntry(context, {
    ...key,
    amount: award ? -award.amount : 0,
    description: award?.description ?? null,
    isReversal: true,
  });
}

/** Returns the response fields of an admin's write that changed the balance of `userId`, who may be the admin. */
export async function getActorPointsChange(
  { database, actor }: ActorContext,
  { userId, amount }: { userId: string; amount: number },
): Promise<PointsChange> {
  const { pointBalance } = await getPointAccount(database, actor.id);
  return { pointsDelta: userId === actor.id ? amount : 0, pointBalance };
}
