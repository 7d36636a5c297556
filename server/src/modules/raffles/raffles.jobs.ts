import { runTransaction } from '../../database/transaction.ts';
import { defineJobHandler } from '../../jobs/job.ts';
import { drawRaffleIfDue, drawRaffleJobType } from './draw.service.ts';

export const raffleJobHandlers = [
  defineJobHandler(drawRaffleJobType, (context, { raffleId }) =>
    runTransaction(context, (transactionContext) => drawRaffleIfDue(transactionContext, raffleId)),
  ),
];
