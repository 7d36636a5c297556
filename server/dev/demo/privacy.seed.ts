import { getLocalDate } from '../../src/lib/time.ts';
import { updateUser } from '../../src/modules/members/admin-members.service.ts';
import { updateProfile } from '../../src/modules/members/profile.service.ts';
import { updateCompanySettings } from '../../src/modules/privacy/company-settings.service.ts';
import { deleteAccount } from '../../src/modules/privacy/deletion.service.ts';
import type { Seeder } from './seeder.ts';

const END_DATES = [
  { username: 'hana', dayOffset: 45 },
  { username: 'priya', dayOffset: 120 },
] as const;

export async function seedPrivacy(seeder: Seeder): Promise<void> {
  await seeder.runAs('alex', -60, (context) =>
    updateCompanySettings(context, {
      termsUrl: 'https://example.com/terms',
      privacyPolicyUrl: 'https://example.com/privacy',
      contactEmail: 'privacy@example.com',
    }),
  );

  // Noor has not accepted the terms, like anyone who joined before the company had them.
  for (const username of seeder.getAudience([]).filter((name) => name !== 'noor')) {
    await seeder.runAs(username, -58, (context) => updateProfile(context, { isTermsAccepted: true }));
  }

  for (const { username, dayOffset } of END_DATES) {
    const { actor, now } = seeder.createActorContext(username, dayOffset);
    await seeder.runAs('alex', -12, (context) =>
      updateUser(context, actor.id, { endDate: getLocalDate(now, actor.timeZone) }),
    );
  }

  await seeder.runAs('yusuf', 0, (context) => deleteAccount(context, context.actor.id));
}
