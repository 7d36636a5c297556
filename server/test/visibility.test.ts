import { describe, expect, it } from 'vitest';
import type { ContentInput } from '../src/modules/content/content.service.ts';
import { requireSuccess } from './client.ts';
import { createAdmin, createMember, createTag, type TestMember } from './factories/members.ts';
import { changeContent, createMemberWithPushToken } from './factories/notifications.ts';
import { createStoreItem, redeemItem } from './factories/rewards.ts';
import { clock, runDueJobs } from './test-server.ts';
import { checkAccess, checkListing, checkRead, CONTENT_TYPES, getOpenPaths } from './visibility-paths.ts';

/** The member is an employee in South and the item is for South, unless a scenario says otherwise. */
interface Scenario {
  member?: Parameters<typeof createMember>[0];
  regions?: ('south' | 'north')[];
  isEmployeesOnly?: boolean;
  /** Applied once the member's inbox row exists and their push is waiting. */
  laterChange?: ContentInput | 'retag_item' | 'retag_member';
}

type NamedScenario = Scenario & { name: string };

const VISIBLE_SCENARIOS: NamedScenario[] = [
  { name: 'a member who shares one of its tags', regions: ['south', 'north'] },
  { name: 'a partner when it has no tags', member: { kind: 'partner' }, regions: [] },
  { name: 'an employee when partners are left out', isEmployeesOnly: true },
];

const HIDDEN_SCENARIOS: NamedScenario[] = [
  { name: 'a member with another tag', regions: ['north'] },
  { name: 'a member without tags', member: { tagIds: [] } },
  {
    name: 'a partner with its tag when partners are left out',
    member: { kind: 'partner' },
    isEmployeesOnly: true,
  },
  {
    name: 'a partner when it is for all employees',
    member: { kind: 'partner' },
    regions: [],
    isEmployeesOnly: true,
  },
  { name: 'a member after it is retagged', laterChange: 'retag_item' },
  { name: 'a member who loses its tag', laterChange: 'retag_member' },
  { name: 'a member after it is archived', laterChange: { status: 'archived' } },
  { name: 'a member while it is a draft', laterChange: { status: 'draft' } },
];

async function setQuietHours(member: TestMember, isEnabled: boolean): Promise<void> {
  const quietHours = { isEnabled, startTime: '11:00', endTime: '13:00' };
  await requireSuccess(member.client.patch('/me/notification-settings', { quietHours }));
}

describe.each(CONTENT_TYPES)('$name', ({ kind, publish }) => {
  async function arrangeScenario({ regions = ['south'], isEmployeesOnly = false, ...scenario }: Scenario) {
    const tagIds = { south: (await createTag('South')).id, north: (await createTag('North')).id };
    const member = await createMemberWithPushToken('token-1', { tagIds: [tagIds.south], ...scenario.member });
    // A colleague's tags must not open anything to the member.
    await createMember({ tagIds: [tagIds.south, tagIds.north] });
    await setQuietHours(member, true);
    const { id, paths } = await publish({ tagIds: regions.map((region) => tagIds[region]), isEmployeesOnly });
    await runDueJobs();

    if (scenario.laterChange === 'retag_member') {
      const { client } = await createAdmin();
      await requireSuccess(client.patch(`/admin/users/${member.id}`, { tagIds: [tagIds.north] }));
    } else if (scenario.laterChange === 'retag_item') {
      await changeContent(kind, id, { tagIds: [tagIds.north] });
    } else if (scenario.laterChange) {
      await changeContent(kind, id, scenario.laterChange);
    }
    await setQuietHours(member, false);
    return { member, paths };
  }

  it.each(VISIBLE_SCENARIOS)('is open on every path to $name', async (scenario) => {
    const { member, paths } = await arrangeScenario(scenario);

    expect(await getOpenPaths(member, paths)).toEqual(Object.keys(paths));
  });

  it.each(HIDDEN_SCENARIOS)('is closed on every path to $name', async (scenario) => {
    const { member, paths } = await arrangeScenario(scenario);

    expect(await getOpenPaths(member, paths)).toEqual([]);
  });

  // The admin area shows every item, with its files.
  it('is closed to an admin with another tag, except for its file links', async () => {
    const { member, paths } = await arrangeScenario({ member: { role: 'admin' }, regions: ['north'] });

    expect(await getOpenPaths(member, paths)).toEqual('file link' in paths ? ['file link'] : []);
  });
});

describe.each(CONTENT_TYPES.filter(({ kind }) => kind === 'post' || kind === 'poll'))(
  'scheduled $name',
  ({ publish }) => {
    async function arrangeScheduledItem(time: string) {
      const member = await createMemberWithPushToken();
      const { paths } = await publish({
        tagIds: [],
        isEmployeesOnly: false,
        scheduledAt: '2027-03-10T15:00:00Z',
      });
      clock.setTime(time);
      await runDueJobs();
      return { member, paths };
    }

    it('is closed on every path until it is due', async () => {
      const { member, paths } = await arrangeScheduledItem('2027-03-10T14:59:59Z');

      expect(await getOpenPaths(member, paths)).toEqual([]);
    });

    it('is open on every path once it is due', async () => {
      const { member, paths } = await arrangeScheduledItem('2027-03-10T15:00:00Z');

      expect(await getOpenPaths(member, paths)).toEqual(Object.keys(paths));
    });
  },
);

describe('a store item that leaves out partners', () => {
  it.each([
    { kind: 'employee' as const, expectedPaths: ['list', 'direct id', 'redemption'] },
    { kind: 'partner' as const, expectedPaths: [] },
  ])('is open to $kind on $expectedPaths', async ({ kind, expectedPaths }) => {
    const member = await createMember({ kind, pointBalance: 100 });
    const item = await createStoreItem({ isEmployeesOnly: true });

    const openPaths = await getOpenPaths(member, {
      list: checkListing('/store-items', item.id),
      'direct id': checkRead(`/store-items/${item.id}`),
      redemption: checkAccess(() => redeemItem(member, item)),
    });

    expect(openPaths).toEqual(expectedPaths);
  });
});
