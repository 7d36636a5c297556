import type { Context } from '../../context.ts';
import { presentMedia } from '../media/media.presenter.ts';
import { presentName, presentPerson } from '../members/person.ts';
import type { RedemptionRow } from './redemptions.repository.ts';
import { redemptionStatusSchema, type AdminRedemption, type Redemption } from './redemptions.schemas.ts';

export function presentRedemption(context: Context, row: RedemptionRow): Redemption {
  const timeline = redemptionStatusSchema.options
    .flatMap((status) => row.events.filter((event) => event.status === status))
    .map((event) => ({
      ...event,
      actorName: presentName(context, event.actorName),
      createdAt: new Date(event.createdAt),
    }));
  return {
    ...row,
    itemImage: row.itemImage && presentMedia(context, row.itemImage),
    note: timeline.findLast((event) => event.note !== null)?.note ?? null,
    timeline,
  };
}

export function presentAdminRedemption(context: Context, row: RedemptionRow): AdminRedemption {
  return {
    ...presentRedemption(context, row),
    member: {
      ...presentPerson(context, row.member),
      email: row.memberEmail,
      phone: row.memberPhone,
      active: Boolean(row.isMemberActive),
    },
  };
}
