import type { Actor } from '../../context.ts';
import { escapeValue } from '../../database/sql.ts';
import { getLocalDate } from '../../lib/time.ts';
import type { AwardReason } from './ledger.schemas.ts';

/** Returns the SQL expression for what the actor's next action earns: the rule's amount, or 0 at today's cap. */
export function buildNextAwardColumn(actor: Actor, reason: AwardReason, now: Date): string {
  return `(SELECT IF(daily_cap IS NULL OR daily_cap > (
        SELECT COUNT(*) FROM point_entries
        WHERE user_id = ${escapeValue(actor.id)} AND local_date = ${escapeValue(getLocalDate(now, actor.timeZone))}
          AND reason = ${escapeValue(reason)} AND is_reversal = FALSE), amount, 0)
    FROM point_rules WHERE reason = ${escapeValue(reason)})`;
}
