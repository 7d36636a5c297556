import { cancelRaffle, createRaffle, drawRaffle } from '../../src/modules/raffles/admin-raffles.service.ts';
import { enterRaffle } from '../../src/modules/raffles/raffles.service.ts';
import { getFullHour } from './full-hour.ts';
import type { DemoTagName, DemoUsername } from './people.ts';
import {
  BIKE_SVG,
  COFFEE_MACHINE_SVG,
  HEADPHONES_SVG,
  TENT_SVG,
  TICKETS_SVG,
} from './raffle-illustrations.ts';
import type { Seeder } from './seeder.ts';

interface DemoRaffle {
  title: string;
  prize: string;
  svg?: string;
  tagNames: DemoTagName[];
  publicationDayOffset: number;
  /** A raffle whose draw time has passed is drawn, unless it is cancelled. */
  drawDayOffset: number;
  entrants: DemoUsername[];
  isCancelled?: boolean;
}

const RAFFLES: DemoRaffle[] = [
  {
    title: 'Ride to work month',
    prize: 'City bike',
    svg: BIKE_SVG,
    tagNames: [],
    publicationDayOffset: -4,
    drawDayOffset: 3.1,
    entrants: [
      'noor',
      'tomas',
      'ana',
      'bruno',
      'chloe',
      'daniel',
      'elena',
      'felix',
      'hugo',
      'jamal',
      'maya',
      'zoe',
    ],
  },
  {
    title: 'Safety week prize',
    prize: 'Wireless headphones',
    svg: HEADPHONES_SVG,
    tagNames: ['Region South', 'Logistics'],
    publicationDayOffset: -2,
    drawDayOffset: 11,
    entrants: ['sam', 'alex', 'priya', 'tomas', 'bruno', 'pablo', 'victor', 'yusuf'],
  },
  {
    title: 'Thank you, early shift',
    prize: 'Espresso machine',
    svg: COFFEE_MACHINE_SVG,
    tagNames: ['New centre'],
    publicationDayOffset: -9,
    drawDayOffset: -1,
    // The draw is random, so the test login wins for certain only as the single entrant.
    entrants: ['sam'],
  },
  {
    title: 'Movie night for two',
    prize: 'Two cinema tickets',
    svg: TICKETS_SVG,
    tagNames: [],
    publicationDayOffset: -20,
    drawDayOffset: -8,
    entrants: ['nadia', 'grace', 'ines', 'keiko', 'liam', 'olivia', 'quinn', 'sule', 'theo'],
  },
  {
    title: 'Weekend outdoors',
    prize: 'Two-person tent',
    svg: TENT_SVG,
    tagNames: [],
    publicationDayOffset: -30,
    drawDayOffset: -18,
    entrants: ['sam', 'alex', 'rosa', 'wen'],
    isCancelled: true,
  },
  {
    title: 'Parking spot by the door',
    prize: 'Reserved parking for a month',
    tagNames: ['Region South'],
    publicationDayOffset: -36,
    drawDayOffset: -34,
    entrants: [],
  },
];

async function seedRaffle(seeder: Seeder, demoRaffle: DemoRaffle): Promise<void> {
  const { title, prize, svg, publicationDayOffset, drawDayOffset } = demoRaffle;
  const imageFileId = svg && (await seeder.uploadIllustration(svg));
  const { id } = await seeder.runAs('lia', publicationDayOffset, (context) =>
    createRaffle(context, {
      title,
      prize,
      imageFileId,
      drawAt: getFullHour(seeder, drawDayOffset),
      tagIds: seeder.getTagIds(demoRaffle.tagNames),
      isEmployeesOnly: false,
      shouldNotify: drawDayOffset > 0,
    }),
  );

  for (const username of demoRaffle.entrants) {
    await seeder.runAs(username, publicationDayOffset + 0.5, (context) => enterRaffle(context, id));
  }
  if (drawDayOffset < 0) {
    const endRaffle = demoRaffle.isCancelled ? cancelRaffle : drawRaffle;
    await seeder.runAs('lia', drawDayOffset, (context) => endRaffle(context, id));
  }
}

export async function seedRaffles(seeder: Seeder): Promise<void> {
  await Promise.all(RAFFLES.map((demoRaffle) => seedRaffle(seeder, demoRaffle)));
}
