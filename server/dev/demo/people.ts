import type { Role, UserKind } from '../../src/lib/schemas.ts';

export const DEMO_TAGS = {
  region: ['Region South', 'Region North', 'Region Coast'],
  sector: ['Logistics', 'Sales', 'People', 'Finance', 'Customer care'],
  role: ['Driver', 'Shift lead', 'Manager'],
  project: ['New centre', 'Green fleet'],
} as const;
export type DemoTagName = (typeof DEMO_TAGS)[keyof typeof DEMO_TAGS][number];

interface DemoPerson {
  name: string;
  tagNames: DemoTagName[];
  role?: Role;
  kind?: UserKind;
  /** `invited` has never signed in. */
  state?: 'invited' | 'deactivated';
}

/** Keyed by the local part of the e-mail address. */
const PEOPLE = {
  alex: { name: 'Alex Rivera', role: 'superadmin', tagNames: ['Region South', 'People', 'Manager'] },
  lia: {
    name: 'Lia Moreno',
    role: 'admin',
    tagNames: ['Region South', 'Logistics', 'Manager', 'New centre'],
  },
  sam: { name: 'Sam Ito', tagNames: ['Region South', 'Logistics', 'New centre'] },
  noor: { name: 'Noor Haddad', tagNames: ['Region North', 'Sales'] },
  priya: { name: 'Priya Nair', kind: 'partner', tagNames: ['Region South', 'Driver'] },
  jordan: { name: 'Jordan Blake', state: 'invited', tagNames: ['Region South', 'Customer care'] },
  nadia: { name: 'Nadia Osei', role: 'admin', tagNames: ['Region North', 'People'] },
  tomas: { name: 'Tomas Kerr', tagNames: ['Region South', 'Logistics', 'Shift lead'] },
  ana: { name: 'Ana Conceição', tagNames: ['Region South', 'Finance'] },
  bruno: { name: 'Bruno Alves', tagNames: ['Region South', 'Logistics', 'Driver', 'Green fleet'] },
  chloe: { name: 'Chloé Martin', tagNames: ['Region Coast', 'Sales', 'Manager'] },
  daniel: { name: 'Daniel Okafor', tagNames: ['Region North', 'Logistics', 'Shift lead'] },
  elena: { name: 'Elena Petrova', tagNames: ['Region South', 'Customer care'] },
  felix: { name: 'Felix Braun', tagNames: ['Region North', 'Logistics', 'Driver'] },
  grace: { name: 'Grace Mensah', tagNames: ['Region South', 'People'] },
  hugo: { name: 'Hugo Ferreira', tagNames: ['Region Coast', 'Logistics', 'Driver', 'Green fleet'] },
  ines: { name: 'Inés Navarro', tagNames: ['Region South', 'Sales'] },
  jamal: { name: 'Jamal Wright', tagNames: ['Region South', 'Logistics', 'New centre'] },
  keiko: { name: 'Keiko Tanaka', tagNames: ['Region North', 'Finance', 'Manager'] },
  liam: { name: "Liam O'Connor", tagNames: ['Region Coast', 'Logistics', 'Shift lead'] },
  maya: { name: 'Maya Cohen', tagNames: ['Region South', 'Customer care', 'Shift lead'] },
  nikos: { name: 'Nikos Pappas', tagNames: ['Region Coast', 'Logistics', 'Driver'] },
  olivia: { name: 'Olivia Chen', tagNames: ['Region North', 'Sales', 'Green fleet'] },
  pablo: { name: 'Pablo Ruiz', tagNames: ['Region South', 'Logistics', 'Driver'] },
  quinn: { name: 'Quinn Harper', tagNames: ['Region Coast', 'Customer care'] },
  rosa: { name: 'Rosa Lindqvist', tagNames: ['Region North', 'People'] },
  sule: { name: 'Şule Demir', tagNames: ['Region South', 'Finance', 'New centre'] },
  theo: { name: 'Theo Dubois', tagNames: ['Region North', 'Logistics'] },
  uma: { name: 'Uma Krishnan', tagNames: ['Region South', 'Sales', 'Manager'] },
  victor: { name: 'Victor Santos', tagNames: ['Region South', 'Logistics'] },
  wen: { name: 'Wen Zhao', tagNames: ['Region Coast', 'Finance'] },
  ximena: { name: 'Ximena Torres', tagNames: ['Region North', 'Customer care'] },
  yusuf: { name: 'Yusuf Karim', tagNames: ['Region South', 'Logistics', 'Driver'] },
  zoe: { name: 'Zoe Campbell', tagNames: ['Region Coast', 'Sales'] },
  marco: { name: 'Marco Bellini', kind: 'partner', tagNames: ['Region North', 'Driver'] },
  hana: { name: 'Hana Novak', kind: 'partner', tagNames: ['New centre'] },
  omar: { name: 'Omar Farouk', kind: 'partner', tagNames: ['Region Coast', 'Green fleet'] },
  tess: { name: 'Tess Walker', kind: 'partner', state: 'invited', tagNames: ['Region South', 'New centre'] },
  ravi: { name: 'Ravi Menon', state: 'invited', tagNames: ['Region North', 'Logistics'] },
  carl: { name: 'Carl Jensen', state: 'deactivated', tagNames: ['Region North', 'Sales'] },
} satisfies Record<string, DemoPerson>;
export type DemoUsername = keyof typeof PEOPLE;

// Object.entries widens the keys to string.
export const DEMO_PEOPLE = Object.entries(PEOPLE) as [DemoUsername, DemoPerson][];

export const TEST_LOGINS = [
  { email: 'alex@example.com', description: 'super admin' },
  { email: 'lia@example.com', description: 'admin' },
  { email: 'sam@example.com', description: 'member, Region South' },
  { email: 'noor@example.com', description: 'member, Region North' },
  { email: 'priya@example.com', description: 'partner, Region South' },
  { email: 'jordan@example.com', description: 'member who has never signed in' },
];
