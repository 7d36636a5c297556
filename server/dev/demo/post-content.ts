import type { DemoTagName, DemoUsername } from './people.ts';
import type { PostIllustrationName } from './post-illustrations.ts';

export interface DemoPost {
  author: DemoUsername;
  dayOffset: number;
  title?: string;
  body: string;
  status?: 'draft' | 'archived';
  tagNames?: DemoTagName[];
  isEmployeesOnly?: boolean;
  illustrationNames?: PostIllustrationName[];
  hasVideo?: boolean;
  /** The title is always given, so the server never fetches the URL. */
  link?: { url: string; title: string };
  likeCount?: number;
  comments?: [DemoUsername, string][];
}

export const DEMO_POSTS: DemoPost[] = [
  {
    author: 'lia',
    dayOffset: -0.09,
    tagNames: ['Region South'],
    body: 'The new distribution centre opens on Monday. Here is a first look inside.',
    illustrationNames: ['centreAtDusk', 'racks', 'docksByDay', 'canteen'],
    likeCount: 12,
    comments: [
      ['tomas', 'Five loading docks! No more queueing at dawn.'],
      ['maya', 'Will the night shift get a tour too?'],
      ['lia', 'Yes, on Tuesday at 21:00. Meet at the main gate.'],
      ['sam', 'The canteen looks great 😍'],
    ],
  },
  {
    author: 'nadia',
    dayOffset: -0.3,
    tagNames: ['Region North'],
    title: 'Snow on the pass tonight',
    body: 'Chains are required from 18:00. If the road closes, wait at the Hillcrest depot and call dispatch.',
    illustrationNames: ['winterRoad'],
    likeCount: 5,
    comments: [['felix', 'Spare chains are in bay 2.']],
  },
  {
    author: 'alex',
    dayOffset: -1.1,
    title: 'Our first electric trucks are on the road',
    body: 'Six trucks, 320 km on one charge, and so quiet that you can hear the birds. Ride along on the first route.',
    hasVideo: true,
    likeCount: 21,
    comments: [
      ['bruno', 'Drove one today. I am not giving it back.'],
      ['olivia', 'Two customers have already asked about them!'],
    ],
  },
  {
    author: 'nadia',
    dayOffset: -2.2,
    body: 'Ten minutes that your back will thank you for. Worth a read before your next shift.',
    link: {
      url: 'https://example.com/safe-lifting',
      title: 'Safe lifting: six habits that prevent injuries',
    },
    illustrationNames: ['helmet'],
    likeCount: 9,
    comments: [['jamal', 'Printed it for the break room.']],
  },
  {
    author: 'alex',
    dayOffset: -3.1,
    title: 'One million parcels',
    body: 'Yesterday at 16:42 we delivered our millionth parcel in twelve months. Every one of them passed through your hands. Cake is waiting at all sites on Friday.',
    illustrationNames: ['celebration'],
    likeCount: 24,
    comments: [
      ['noor', 'What a team 🎉'],
      ['priya', 'Proud to be part of it.'],
      ['hugo', 'Save a slice for the late routes, please!'],
    ],
  },
  {
    author: 'alex',
    dayOffset: -4.2,
    title: 'How holiday requests work from now on',
    isEmployeesOnly: true,
    body: 'You told us that holiday approvals take too long, so we are changing three things.\n\n1. Your shift lead approves requests of up to five days, within two working days.\n2. Swaps between colleagues need no approval. Just tell your lead.\n3. You can carry five unused days into next year.\n\nThe full policy is at https://example.com/holiday-policy. If anything is unclear, ask here and the People team will answer.',
    likeCount: 14,
    comments: [
      ['elena', 'Does this cover requests that are already waiting?'],
      ['grace', 'It does. They will all be answered this week.'],
    ],
  },
  {
    author: 'lia',
    dayOffset: -5.3,
    tagNames: ['Logistics'],
    body: 'The new scanners have arrived. Swap yours at the shift office and sign in with your usual badge.',
    likeCount: 6,
  },
  {
    author: 'nadia',
    dayOffset: -7.1,
    title: '240 trees in one morning',
    body: 'Thank you to everyone who gave up their Saturday, and to the families who stayed for the picnic by the lake.',
    illustrationNames: ['treePlanting', 'picnic'],
    likeCount: 17,
    comments: [['sam', 'My kids named all of theirs. We will be back to visit.']],
  },
  {
    author: 'lia',
    dayOffset: -8.2,
    tagNames: ['New centre'],
    body: 'The fire inspection passed on the first visit. Racking goes in tomorrow, so please wear a helmet on site.',
    likeCount: 4,
  },
  {
    author: 'alex',
    dayOffset: -10.1,
    isEmployeesOnly: true,
    body: 'On-time deliveries reached 97.4%, our best quarter so far. The full report is out.',
    link: { url: 'https://example.com/quarterly-report', title: 'The quarter in five charts' },
    illustrationNames: ['chart'],
    likeCount: 10,
  },
  {
    author: 'nadia',
    dayOffset: -11.2,
    title: 'Welcome, Quinn and Ximena',
    body: 'Both join Customer care this week. Say hello if you see them on their site tour.',
    likeCount: 12,
    comments: [['quinn', 'Thank you for the warm welcome!']],
  },
  {
    author: 'nadia',
    dayOffset: -12.3,
    tagNames: ['Sales'],
    body: 'The new price list applies from the first of the month. Open quotes keep their old prices for 30 days.',
    likeCount: 3,
  },
  {
    author: 'nadia',
    dayOffset: -13.2,
    title: 'Free health checks',
    body: 'The nurse visits every site next month. A check takes 15 minutes and counts as working time.',
    illustrationNames: ['heart'],
    likeCount: 8,
  },
  {
    author: 'lia',
    dayOffset: -15.1,
    tagNames: ['Region South'],
    body: 'Gate B is open again. Thank you for your patience during the resurfacing.',
    likeCount: 4,
  },
  {
    author: 'alex',
    dayOffset: -16.2,
    title: 'A note from a customer',
    body: '“Your driver carried the boxes up four floors, then came back because he had noticed that our door did not close.” That was Yusuf. Thank you!',
    likeCount: 15,
    comments: [['yusuf', 'It was a very heavy door 😄']],
  },
  {
    author: 'lia',
    dayOffset: -18.3,
    tagNames: ['Driver'],
    body: 'Roadworks start on the ring road. Allow 20 extra minutes before 09:00.',
    likeCount: 3,
  },
  {
    author: 'nadia',
    dayOffset: -19.1,
    body: 'Know someone who would fit in? We are hiring drivers and shift leads in all three regions.',
    link: { url: 'https://example.com/careers', title: 'Open positions at Harborline' },
    likeCount: 5,
  },
  {
    author: 'lia',
    dayOffset: -21.2,
    tagNames: ['Logistics'],
    title: '200 days without an accident',
    body: 'A record for our warehouses. Keep reporting near misses: that is how we got here.',
    likeCount: 9,
  },
  {
    author: 'alex',
    dayOffset: -23.1,
    body: 'We will never ask for your sign-in code by phone or message. If someone does, tell IT right away.',
    likeCount: 4,
  },
  {
    author: 'lia',
    dayOffset: -25.2,
    tagNames: ['Region South'],
    body: 'The canteen now serves breakfast from 05:30, with a vegetarian option every day.',
    likeCount: 7,
    comments: [['victor', 'The early shift says thank you.']],
  },
  {
    author: 'nadia',
    dayOffset: -27.3,
    body: 'Our food drive collected 1.2 tonnes for the city food bank. Region Coast gave the most per person.',
    likeCount: 8,
  },
  {
    author: 'lia',
    dayOffset: -28.1,
    status: 'archived',
    tagNames: ['Region South'],
    body: 'Gate B is closed for resurfacing. Please use gate A until further notice.',
  },
  {
    author: 'nadia',
    dayOffset: -30.2,
    title: 'Ten years with us',
    body: 'Congratulations to Keiko and Liam, who both started when we had three vans and one kettle.',
    likeCount: 11,
  },
  {
    author: 'lia',
    dayOffset: -32.1,
    tagNames: ['Logistics'],
    body: 'The stock count is finished, with 99.6% accuracy. Well done, everyone.',
    likeCount: 5,
  },
  {
    author: 'nadia',
    dayOffset: -34.2,
    body: 'Covered bicycle racks are ready at every site. Ask reception for a key.',
    likeCount: 4,
  },
  {
    author: 'alex',
    dayOffset: -37.1,
    body: 'The store is open. Likes, comments, polls and courses all earn points that you can spend there.',
    likeCount: 9,
  },
  {
    author: 'alex',
    dayOffset: -40.2,
    title: 'Welcome to Crewglow',
    body: 'News, training, events and rewards are now in one place. You only see what concerns your team.',
    likeCount: 14,
    comments: [['ana', 'No more hunting through e-mails. Lovely.']],
  },
  {
    author: 'alex',
    dayOffset: -0.2,
    status: 'draft',
    title: 'Family day is back',
    body: 'Save the date: games, a barbecue and truck rides for the children.',
  },
];
