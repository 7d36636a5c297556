import dayjs from 'dayjs';
import { createEvent, deleteEvent, updateEvent } from '../../src/modules/calendar/admin-events.service.ts';
import type { DemoTagName } from './people.ts';
import type { Seeder } from './seeder.ts';

const CREATION_DAY_OFFSET = -30;

interface DemoEvent {
  title: string;
  dayOffset: number;
  startHour: number;
  hourCount?: number;
  location?: string;
  description?: string;
  tagNames?: DemoTagName[];
  status?: 'draft';
}

const EVENTS: DemoEvent[] = [
  { title: 'Quarterly town hall', dayOffset: -7, startHour: 16, hourCount: 1, location: 'Main canteen' },
  {
    title: 'Fire drill',
    dayOffset: -4,
    startHour: 11,
    location: 'Assembly point B',
    tagNames: ['Region South'],
  },
  {
    title: 'Shift leads stand-up',
    dayOffset: 0,
    startHour: 9,
    hourCount: 0.5,
    location: 'Dispatch office',
    tagNames: ['Shift lead', 'Manager'],
  },
  {
    title: 'Team dinner',
    dayOffset: 0,
    startHour: 19,
    hourCount: 3,
    location: 'The Lighthouse, Pier 4',
    description: 'We shipped a record 48,000 parcels last month, so dinner is on the company.',
    tagNames: ['Region South'],
  },
  {
    title: 'Family open day',
    dayOffset: 4,
    startHour: 10,
    hourCount: 4,
    location: 'South depot',
    description:
      'Show your family where you work. There are guided tours every half hour, a seat in the cab of the new electric truck, face painting and a barbecue from noon.\n\nChildren must stay with an adult. Please wear closed shoes and use the visitor car park at gate 2.',
  },
  {
    title: 'First aid refresher',
    dayOffset: 4,
    startHour: 15,
    hourCount: 2,
    location: 'Training room 1',
    description: 'CPR, the defibrillator and the recovery position. Bring your current certificate.',
    tagNames: ['Logistics'],
  },
  {
    title: 'Annual stock count',
    dayOffset: 9,
    startHour: 7,
    hourCount: 58,
    location: 'All warehouses',
    description: 'Inbound deliveries pause for three days. Your shift lead has the aisle plan.',
    tagNames: ['Logistics', 'Finance'],
  },
  {
    title: 'North sales kick-off',
    dayOffset: 6,
    startHour: 9,
    hourCount: 8,
    location: 'Hotel Aurora',
    tagNames: ['Region North'],
  },
  {
    title: 'New centre ribbon cutting',
    dayOffset: 17,
    startHour: 11,
    hourCount: 2,
    location: '12 Harbour Road',
    description: 'The mayor opens the doors at 11:30. A shuttle leaves the South depot at 10:15.',
  },
  { title: 'Charity fun run', dayOffset: 34, startHour: 8, hourCount: 3, location: 'Riverside Park' },
  { title: 'Managers’ offsite', dayOffset: 41, startHour: 9, tagNames: ['Manager'], status: 'draft' },
];

const COMMEMORATIVE_DATES = [
  {
    title: 'Company anniversary',
    dayOffset: 0,
    isYearly: true,
    description: 'Harborline started with one van and three people. There is cake in every canteen.',
  },
  { title: 'Driver appreciation day', dayOffset: 12, isYearly: true },
  { title: '1,000 days without an accident', dayOffset: -2, isYearly: false },
  { title: 'Volunteering day', dayOffset: 27, isYearly: true },
];

function getStart(seeder: Seeder, { dayOffset, startHour }: Pick<DemoEvent, 'dayOffset' | 'startHour'>) {
  return dayjs(seeder.getInstant(dayOffset)).hour(startHour).startOf('hour');
}

function createDemoEvent(seeder: Seeder, event: DemoEvent) {
  const { title, location, description, hourCount, tagNames = [], status = 'published' } = event;
  const start = getStart(seeder, event);
  return seeder.runAs('lia', CREATION_DAY_OFFSET, (context) =>
    createEvent(context, {
      kind: 'event',
      title,
      location,
      description,
      status,
      startsAt: start.toDate(),
      endsAt: hourCount ? start.add(hourCount, 'hour').toDate() : null,
      tagIds: seeder.getTagIds(tagNames),
      isEmployeesOnly: false,
    }),
  );
}

async function seedChangedEvents(seeder: Seeder): Promise<void> {
  const movedEvent = await createDemoEvent(seeder, {
    title: 'Five-a-side football',
    dayOffset: 1,
    startHour: 18,
    location: 'Dockside sports hall',
    description: 'All levels are welcome. Bring indoor shoes.',
  });
  const startsAt = getStart(seeder, { dayOffset: 2, startHour: 18 }).toDate();
  await seeder.runAs('lia', -1, (context) => updateEvent(context, movedEvent.id, { startsAt }));

  const cancelledEvent = await createDemoEvent(seeder, { title: 'Rooftop yoga', dayOffset: 3, startHour: 7 });
  await seeder.runAs('lia', -2, (context) => deleteEvent(context, cancelledEvent.id));
}

export async function seedCalendar(seeder: Seeder): Promise<void> {
  for (const event of EVENTS) {
    await createDemoEvent(seeder, event);
  }
  for (const { dayOffset, ...fields } of COMMEMORATIVE_DATES) {
    await seeder.runAs('alex', CREATION_DAY_OFFSET, (context) =>
      createEvent(context, {
        ...fields,
        kind: 'commemorative',
        date: dayjs(seeder.getInstant(dayOffset)).format('YYYY-MM-DD'),
        status: 'published',
        tagIds: [],
        isEmployeesOnly: false,
      }),
    );
  }
  await seedChangedEvents(seeder);
}
