import { createPoll, updatePoll } from '../../src/modules/polls/admin-polls.service.ts';
import { castVote } from '../../src/modules/polls/polls.service.ts';
import { getFullHour } from './full-hour.ts';
import type { DemoTagName, DemoUsername } from './people.ts';
import type { Seeder } from './seeder.ts';

interface DemoPoll {
  question: string;
  voteCountsByLabel: Record<string, number>;
  tagNames: DemoTagName[];
  publicationDayOffset: number;
  closingDayOffset: number;
  /** Test logins that leave the poll unanswered. */
  nonVoters?: DemoUsername[];
  status?: 'draft' | 'archived';
}

const POLLS: DemoPoll[] = [
  {
    question: 'Which colour should the new jackets be?',
    voteCountsByLabel: { Navy: 5, 'Forest green': 3, Charcoal: 2 },
    tagNames: [],
    publicationDayOffset: -40,
    closingDayOffset: -33,
    status: 'archived',
  },
  {
    question: 'How do you usually get to work?',
    voteCountsByLabel: { Car: 7, 'Bus or train': 9, Bike: 5, 'On foot': 2, 'Car share': 3 },
    tagNames: [],
    publicationDayOffset: -12,
    closingDayOffset: -5,
    nonVoters: ['sam'],
  },
  {
    question: 'Would an earlier start on Fridays suit you?',
    voteCountsByLabel: { 'Yes, from 7:00': 5, 'No, keep it at 8:00': 2 },
    tagNames: ['Region North'],
    publicationDayOffset: -3,
    closingDayOffset: 6,
    nonVoters: ['noor'],
  },
  {
    question: 'Where should we hold the team day?',
    voteCountsByLabel: { 'Lakeside park': 15, 'Cooking class': 7, 'Climbing hall': 4 },
    tagNames: [],
    publicationDayOffset: -1.2,
    closingDayOffset: 4,
  },
  {
    question: 'What should the canteen add at the new centre?',
    voteCountsByLabel: { 'Salad bar': 4, 'Hot breakfast': 5, 'Better coffee': 3, 'Night shift meals': 2 },
    tagNames: ['Region South', 'New centre'],
    publicationDayOffset: -0.2,
    closingDayOffset: 2,
    nonVoters: ['sam', 'alex', 'priya'],
  },
  {
    question: 'Which charity should we support this year?',
    voteCountsByLabel: { 'City food bank': 0, 'Harbour clean-up': 0, "Children's hospital": 0 },
    tagNames: [],
    publicationDayOffset: -0.1,
    closingDayOffset: 14,
    status: 'draft',
  },
];

async function seedPoll(seeder: Seeder, demoPoll: DemoPoll): Promise<void> {
  const { voteCountsByLabel, tagNames, publicationDayOffset, closingDayOffset, nonVoters, status } = demoPoll;
  const poll = await seeder.runAs('lia', publicationDayOffset, (context) =>
    createPoll(context, {
      question: demoPoll.question,
      options: Object.keys(voteCountsByLabel),
      closesAt: getFullHour(seeder, closingDayOffset),
      status: status === 'draft' ? 'draft' : 'published',
      tagIds: seeder.getTagIds(tagNames),
      isEmployeesOnly: false,
      shouldNotify: closingDayOffset > 0,
    }),
  );

  const voters = seeder.getAudience(tagNames).filter((username) => !nonVoters?.includes(username));
  for (const option of poll.options) {
    for (const username of voters.splice(0, voteCountsByLabel[option.label])) {
      await seeder.runAs(username, publicationDayOffset + 0.1, (context) =>
        castVote(context, poll.id, option.id),
      );
    }
  }
  if (status === 'archived') {
    await seeder.runAs('lia', closingDayOffset + 1, (context) => updatePoll(context, poll.id, { status }));
  }
}

export async function seedPolls(seeder: Seeder): Promise<void> {
  await Promise.all(POLLS.map((demoPoll) => seedPoll(seeder, demoPoll)));
}
