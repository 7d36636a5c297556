import { adjustPoints } from '../../src/modules/points/points.service.ts';
import {
  approveRedemption,
  deliverRedemption,
  rejectRedemption,
} from '../../src/modules/rewards/admin-redemptions.service.ts';
import { createRedemption } from '../../src/modules/rewards/redemptions.service.ts';
import { createStoreItem, updateStoreItem } from '../../src/modules/rewards/store-items.service.ts';
import type { DemoUsername } from './people.ts';
import { REWARD_ILLUSTRATIONS } from './rewards.illustrations.ts';
import type { Seeder } from './seeder.ts';

type ItemKey = keyof typeof REWARD_ILLUSTRATIONS;

interface DemoItem {
  name: string;
  description: string;
  cost: number;
  /** Before the demo redemptions. */
  stock: number;
  isEmployeesOnly?: boolean;
  isHidden?: boolean;
}

const ITEMS: Record<ItemKey, DemoItem> = {
  coffee: {
    name: 'Coffee on us',
    description: 'Any hot drink and a pastry from the canteen at your site.',
    cost: 60,
    stock: 120,
  },
  notebook: {
    name: 'Notebook and pen',
    description: 'An A5 hardback with 160 dotted pages of recycled paper, and a refillable pen.',
    cost: 140,
    stock: 26,
  },
  mug: {
    name: 'Team mug',
    description: 'Glazed stoneware, 350 ml, safe in the dishwasher. Collect it at reception.',
    cost: 180,
    stock: 45,
  },
  shirt: {
    name: 'Crew T-shirt',
    description: 'Organic cotton, sizes S to XXL. Tell us your size in the note.',
    cost: 450,
    stock: 5,
  },
  bottle: {
    name: 'Insulated bottle',
    description: 'Stainless steel, 750 ml. Keeps drinks cold for a whole shift and fits a cab cup holder.',
    cost: 520,
    stock: 18,
  },
  cinema: {
    name: 'Cinema night for two',
    description: 'Two tickets and a large popcorn, valid for six months. We send the voucher by e-mail.',
    cost: 700,
    stock: 12,
  },
  dayOff: {
    name: 'A day off',
    description:
      'One extra paid day, on a date that you agree with your manager. More are added each quarter.',
    cost: 900,
    stock: 1,
    isEmployeesOnly: true,
  },
  backpack: {
    name: 'Commuter backpack',
    description: 'Water-resistant, 22 litres, with a padded laptop sleeve and reflective trim.',
    cost: 1_400,
    stock: 6,
  },
  headphones: {
    name: 'Headphones',
    description: 'Wireless over-ear headphones with noise cancelling and 40 hours of battery.',
    cost: 1_600,
    stock: 9,
  },
  beanie: {
    name: 'Winter beanie',
    description: 'Soft rib knit with a fleece lining. One size.',
    cost: 220,
    stock: 14,
    isHidden: true,
  },
};

const REVIEW_ACTIONS = { approve: approveRedemption, deliver: deliverRedemption, reject: rejectRedemption };

interface DemoRedemption {
  username: DemoUsername;
  itemKey: ItemKey;
  dayOffset: number;
  memberNote?: string;
  /** Each follows the previous step by a day. */
  reviews?: [action: keyof typeof REVIEW_ACTIONS, note?: string][];
}

const REDEMPTIONS: DemoRedemption[] = [
  { username: 'alex', itemKey: 'beanie', dayOffset: -34, reviews: [['approve'], ['deliver']] },
  {
    username: 'sam',
    itemKey: 'mug',
    dayOffset: -26,
    memberNote: 'South depot, please',
    reviews: [['approve', 'It will be at reception from tomorrow.'], ['deliver']],
  },
  {
    username: 'maya',
    itemKey: 'dayOff',
    dayOffset: -19,
    reviews: [['approve'], ['deliver', 'Booked. Enjoy!']],
  },
  {
    username: 'sam',
    itemKey: 'shirt',
    dayOffset: -12,
    memberNote: 'Size XS',
    reviews: [['reject', "Sorry, we don't have XS. Size S runs small, if you would like to try it."]],
  },
  {
    username: 'alex',
    itemKey: 'cinema',
    dayOffset: -9,
    reviews: [['reject', 'Cancelled as you asked. Your points are back.']],
  },
  { username: 'bruno', itemKey: 'bottle', dayOffset: -5, memberNote: 'Locker 14', reviews: [['approve']] },
  {
    username: 'sam',
    itemKey: 'notebook',
    dayOffset: -4,
    reviews: [['approve', 'Collect it from the People desk, any weekday before 17:00.']],
  },
  { username: 'alex', itemKey: 'mug', dayOffset: -3, reviews: [['approve', 'On your desk on Monday.']] },
  { username: 'nadia', itemKey: 'shirt', dayOffset: -2.2, memberNote: 'Size M, North office' },
  { username: 'tomas', itemKey: 'mug', dayOffset: -1.1 },
  { username: 'priya', itemKey: 'coffee', dayOffset: -0.6 },
  { username: 'lia', itemKey: 'headphones', dayOffset: -0.3 },
  { username: 'sam', itemKey: 'shirt', dayOffset: -0.2, memberNote: 'Size S, South depot' },
  { username: 'alex', itemKey: 'coffee', dayOffset: -0.1 },
];

const ADJUSTMENTS: [username: DemoUsername, dayOffset: number, amount: number, note: string][] = [
  ['sam', -130, 200, 'Welcome to Crewglow'],
  ['sam', -95, 350, 'Peak season thank-you'],
  ['sam', -66, 500, 'Five years with Harborline'],
  ['sam', -38, 600, 'Safety idea of the month'],
  ['alex', -130, 200, 'Welcome to Crewglow'],
  ['alex', -95, 350, 'Peak season thank-you'],
  ['alex', -50, 1_000, 'Ten years with Harborline'],
  ['noor', -130, 200, 'Welcome to Crewglow'],
  ['priya', -60, 200, 'Welcome to Crewglow'],
  ['tomas', -95, 350, 'Peak season thank-you'],
  ['nadia', -70, 500, 'Five years with Harborline'],
  ['bruno', -38, 600, 'Safest driver of the quarter'],
  ['maya', -45, 1_000, 'Ten years with Harborline'],
  ['lia', -40, 2_000, 'Leading the new centre project'],
];

async function seedItem(seeder: Seeder, itemKey: ItemKey): Promise<void> {
  const { isHidden, isEmployeesOnly = false, ...fields } = ITEMS[itemKey];
  const imageFileId = await seeder.uploadIllustration(REWARD_ILLUSTRATIONS[itemKey]);
  const { id } = await seeder.runAs('lia', -140, (context) =>
    createStoreItem(context, { ...fields, imageFileId, isEmployeesOnly, active: true }),
  );

  for (const redemption of REDEMPTIONS.filter((candidate) => candidate.itemKey === itemKey)) {
    await seedRedemption(seeder, id, redemption);
  }
  if (isHidden) {
    await seeder.runAs('lia', -20, (context) => updateStoreItem(context, id, { active: false }));
  }
}

async function seedRedemption(seeder: Seeder, itemId: string, redemption: DemoRedemption): Promise<void> {
  const { username, itemKey, dayOffset, memberNote, reviews = [] } = redemption;
  const { id } = await seeder.runAs(username, dayOffset, (context) =>
    createRedemption(context, { itemId, expectedCost: ITEMS[itemKey].cost, memberNote }),
  );
  for (const [index, [action, note]] of reviews.entries()) {
    await seeder.runAs('lia', dayOffset + index + 1, (context) =>
      REVIEW_ACTIONS[action](context, id, { note }),
    );
  }
}

export async function seedRewards(seeder: Seeder): Promise<void> {
  for (const [username, dayOffset, amount, note] of ADJUSTMENTS) {
    const { actor } = seeder.createActorContext(username);
    await seeder.runAs('alex', dayOffset, (context) => adjustPoints(context, actor.id, { amount, note }));
  }
  // Object.keys widens the keys to string.
  for (const itemKey of Object.keys(ITEMS) as ItemKey[]) {
    await seedItem(seeder, itemKey);
  }
}
