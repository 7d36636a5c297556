import { networkInterfaces } from 'node:os';
import { TEST_LOGINS } from './demo/people.ts';

export function printInstructions(apiPort: number): void {
  const networkAddress = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  const lines = [
    `API:               http://localhost:${apiPort}`,
    'Browser preview:   http://localhost:8082',
    `Development build: http://${networkAddress ?? 'localhost'}:8081`,
    'Test logins (each sign-in code is printed here):',
    ...TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(22)}${description}`),
  ];
  console.log(lines.join('\n'));
}
