import { test } from '@playwright/test';

const MEMBER_NAMES = [
  'Robin Park',
  'Rosa Quintero',
  'Silvia Novaes',
  'Theo Lambert',
  'Uma Desai',
  'Vera Kovac',
  'Wesley Tan',
  'Yusuf Demir',
];

let namedMemberCount = 0;
let uniqueNumberCount = 0;

export function getNextMemberName(): string {
  namedMemberCount += 1;
  return MEMBER_NAMES[namedMemberCount % MEMBER_NAMES.length] ?? '';
}

/** Returns a number that no other call of the run returns. Each run starts with a new database. */
export function createUniqueNumber(): number {
  uniqueNumberCount += 1;
  return (test.info().workerIndex + 1) * 1_000 + uniqueNumberCount;
}

/** Returns a username like "robin.park1007", since the address appears in other tests' screenshots. */
export function createUsername(name: string): string {
  const words = name
    .normalize('NFD')
    .replace(/[^a-z ]/gi, '')
    .toLowerCase()
    .match(/[a-z]+/g) ?? ['member'];
  return `${words.slice(0, 2).join('.')}${createUniqueNumber()}`;
}
