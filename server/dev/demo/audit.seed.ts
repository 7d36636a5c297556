import type { UpdateUserInput } from '../../src/modules/members/admin-members.schemas.ts';
import { updateUser } from '../../src/modules/members/admin-members.service.ts';
import { updatePointRule } from '../../src/modules/points/points.service.ts';
import type { DemoUsername } from './people.ts';
import type { Seeder } from './seeder.ts';

/** Adds the kinds of entry that the other features' data does not cause. Each pair of changes cancels out. */
export async function seedAuditLog(seeder: Seeder): Promise<void> {
  function changeAccount(username: DemoUsername, dayOffset: number, changes: UpdateUserInput) {
    const { id } = seeder.createActorContext(username).actor;
    return seeder.runAs('alex', dayOffset, (context) => updateUser(context, id, changes));
  }

  function changeLikeAmount(dayOffset: number, amount: number) {
    return seeder.runAs('alex', dayOffset, (context) =>
      updatePointRule(context, { reason: 'like', amount, dailyCap: 20 }),
    );
  }

  await changeAccount('rosa', -14.2, { role: 'admin' });
  await changeAccount('rosa', -0.06, { role: 'member' });

  const { tagIds } = seeder.createActorContext('theo').actor;
  await changeAccount('theo', -21.1, { tagIds: [...tagIds, ...seeder.getTagIds(['New centre'])] });
  await changeAccount('theo', -0.22, { tagIds });

  await changeLikeAmount(-0.9, 2);
  await changeLikeAmount(-0.12, 1);
}
