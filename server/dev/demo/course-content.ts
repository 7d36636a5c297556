import type { ModuleInput } from '../../src/modules/courses/admin-courses.schemas.ts';

type Lesson = ModuleInput['lessons'][number];

function buildTextLesson(title: string, ...paragraphs: string[]): Lesson {
  return { title, kind: 'text', content: paragraphs.join('\n\n') };
}

/** Each question is its prompt, its correct choice and the others. The correct choice's position varies. */
function buildQuiz(...questions: [string, string, ...string[]][]): ModuleInput['quiz'] {
  return {
    questions: questions.map(([prompt, correctChoice, ...otherChoices], index) => {
      const correctIndex = (index + 1) % (otherChoices.length + 1);
      return { prompt, choices: otherChoices.toSpliced(correctIndex, 0, correctChoice), correctIndex };
    }),
  };
}

export function buildSafetyModules(postureFileId: string): ModuleInput[] {
  return [
    {
      title: 'On the floor',
      lessons: [
        buildTextLesson(
          'Your protective equipment',
          'Three things go on **before** you pass the yellow line, even for a two-minute errand.',
          '- Safety shoes, laced to the top\n- A high-visibility vest, closed\n- A helmet, in the racking aisles and the yard',
          '> Damaged equipment is replaced for free. Ask your shift lead.',
        ),
        buildTextLesson(
          'Walking near forklifts',
          'A loaded forklift weighs as much as three cars, and its driver may not see you.',
          '1. Stay on the green walkway.\n2. Stop at every crossing.\n3. Wait for **eye contact** and a wave.',
        ),
      ],
      quiz: buildQuiz(
        ['When do you put on your vest?', 'Before the yellow line', 'At my workstation', 'Only in the yard'],
        ['A forklift is near a crossing. When do you cross?', 'After the driver waves', 'When it slows down'],
        ['Your helmet has a crack. What now?', 'I get a new one at once', 'I tape it', 'I finish the shift'],
      ),
    },
    {
      title: 'Moving goods',
      lessons: [
        buildTextLesson(
          'Lifting heavy loads',
          'Most back injuries come from ordinary boxes lifted in a hurry. Ten seconds of planning prevents nearly all of them.',
          '## Before you lift',
          '1. **Test the weight** by tilting one corner.\n2. **Clear the route** and the spot where the load goes.\n3. **Keep it close**, between your knees and your shoulders.',
          '> Too heavy or too awkward? Get a trolley or a colleague. Nobody here is timed on a lift.',
          '## Our limits',
          '| Load | How to move it |\n| --- | --- |\n| Up to 15 kg | Alone |\n| 15 to 25 kg | With a colleague |\n| Over 25 kg | Trolley or pallet jack |',
          'To learn more, read the [guide to manual handling](https://www.hse.gov.uk/msd/manual-handling/).',
        ),
        {
          title: 'Good and bad posture',
          kind: 'image',
          fileId: postureFileId,
          content:
            'On the left, the back does the work. On the right, **the legs do**: knees bent, back straight, load close.',
        },
        buildTextLesson(
          'Reporting a hazard',
          'A spill, a leaning pallet or a blocked fire exit goes to your shift lead **at once**.',
          'Report near misses too. Nobody is blamed, and each one teaches us something.',
        ),
      ],
      quiz: buildQuiz(
        [
          'A box is too heavy to lift alone. What do you do first?',
          'Get a trolley or a colleague',
          'Lift it quickly',
          'Drag it along the floor',
        ],
        ['Where do you report a blocked fire exit?', 'To the shift lead, at once', 'In the monthly survey'],
        ['How much may you lift alone?', 'Up to 15 kg', 'Up to 25 kg', 'Whatever feels fine'],
        ['Which muscles should do the lifting?', 'The legs', 'The back', 'The arms'],
        ['Where do you hold a load?', 'Close to my body', "At arm's length"],
        ['How do you test the weight of a box?', 'Tilt one corner', 'Lift it and see', 'Judge by its size'],
        ['How do you move a 30 kg crate?', 'With a pallet jack', 'With a colleague', 'Alone, slowly'],
        [
          'A pallet nearly fell, but nobody was hurt. Do you report it?',
          'Yes, always',
          'No, nothing happened',
        ],
        ['What do you check before you carry something?', 'That the route is clear', 'The time', 'The label'],
        ['You find a spill. Who do you tell?', 'My shift lead', 'The next shift', 'Nobody'],
      ),
    },
  ];
}

export function buildFireModules(mapFileId: string): ModuleInput[] {
  return [
    {
      title: 'When the alarm sounds',
      lessons: [
        buildTextLesson(
          'The first minute',
          '1. Stop work and switch off your machine.\n2. Walk to the nearest exit. Leave your things.\n3. Wait at the assembly point until you are counted.',
        ),
        {
          title: 'Exits and the assembly point',
          kind: 'image',
          fileId: mapFileId,
          content:
            'Both green routes lead to the assembly point in the car park. Red dots are extinguishers.',
        },
      ],
      quiz: buildQuiz(
        ['The alarm sounds. What about your bag?', 'I leave it', 'I fetch it quickly'],
        ['Where is the assembly point?', 'In the car park', 'At reception', 'In the canteen'],
        ['When may you leave the assembly point?', 'After I am counted', 'When the alarm stops'],
      ),
    },
  ];
}

export function buildFleetModules(videoFileId: string): ModuleInput[] {
  return [
    {
      title: 'Meet the vans',
      lessons: [
        {
          title: 'A first look',
          kind: 'video',
          fileId: videoFileId,
          content: 'The new vans are almost silent. **Look twice** before you cross the yard.',
        },
        buildTextLesson(
          'Charging at the depot',
          'Plug in at the end of every route. A **green** light means that charging has begun.',
        ),
      ],
    },
  ];
}

export const DATA_MODULES: ModuleInput[] = [
  {
    title: 'What counts as personal data',
    lessons: [
      buildTextLesson(
        'Names, addresses and more',
        'Anything that points to a person is personal data: a name, an address, a signature or a photo of a front door.',
        'Use it **only for the delivery**, and put old labels in the locked bin.',
      ),
    ],
    quiz: buildQuiz(
      ['Which of these is personal data?', "A customer's signature", "A pallet's weight", 'A shelf number'],
      ['Where do old shipping labels go?', 'In the locked bin', 'In the paper recycling'],
      ["A neighbour asks what is in a customer's parcel. You…", 'Politely decline', 'Read out the label'],
      ['May you save a customer’s number on your own phone?', 'No', 'Yes, for a week'],
    ),
  },
  {
    title: 'Everyday habits',
    lessons: [
      buildTextLesson(
        'Spotting a fake message',
        'Be wary of **urgency**, of odd senders and of any request for a code or a password.',
      ),
      buildTextLesson(
        'If something goes wrong',
        'Lost a scanner or sent a list to the wrong person? Tell your manager within the hour.',
      ),
    ],
  },
];

export const FEEDBACK_MODULES: ModuleInput[] = [
  {
    title: 'Listen first',
    lessons: [
      {
        title: 'Better conversations',
        kind: 'video',
        youtubeUrl: 'https://www.youtube.com/watch?v=R1vskiVDwl4',
        content: 'As you watch, pick **one habit** to try this week.',
      },
    ],
  },
  {
    title: 'Say it well',
    lessons: [
      buildTextLesson(
        'Situation, behaviour, impact',
        'Say when it happened, what you saw and what it caused.',
        '> At the handover you left clear notes, so we started ten minutes early.',
      ),
    ],
    quiz: buildQuiz(
      ['When is feedback most useful?', 'Soon after the event', 'At the yearly review'],
      ['What do you describe?', 'What the person did', 'What the person is like'],
      ['Where do you give difficult feedback?', 'In private', 'In the team chat'],
    ),
  },
];

export const WELCOME_MODULES: ModuleInput[] = [
  {
    title: 'Your first week',
    lessons: [
      buildTextLesson(
        'Who we are',
        'We began with two vans at the harbour. Today three regions deliver **40,000 parcels a day**.',
      ),
      buildTextLesson(
        'Who to ask',
        '- **Shifts:** your shift lead\n- **Pay and leave:** the People team\n- **Anything else:** your buddy',
      ),
    ],
  },
];

export const CUSTOMER_CARE_DRAFT_MODULES: ModuleInput[] = [
  {
    title: 'Staying calm',
    lessons: [
      buildTextLesson(
        'Let them finish',
        'An upset caller calms down once they feel heard. Sum up the problem before you offer a fix.',
      ),
      { title: 'A call, step by step', kind: 'video' },
    ],
    quiz: {
      questions: [
        { prompt: 'What do you do first?', choices: ['Listen', 'Explain the policy'], correctIndex: null },
      ],
    },
  },
];
