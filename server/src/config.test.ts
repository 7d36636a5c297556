import { describe, expect, it } from 'vitest';
import { loadConfig } from './config.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'mysql://crewglow:database-password@127.0.0.1:3306/crewglow',
  SIGNING_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'no-reply@example.com',
};

describe('loadConfig', () => {
  it('needs only the four required variables', () => {
    expect(loadConfig(REQUIRED_VARIABLES)).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      COMPANY_TIME_ZONE: 'UTC',
    });
  });

  it('names every missing variable at once', () => {
    expect(() => loadConfig({})).toThrow(
      [
        'Invalid environment variables:',
        '  DATABASE_URL: required but not set',
        '  SIGNING_SECRET: required but not set',
        '  SMTP_URL: required but not set',
        '  MAIL_FROM: required but not set',
      ].join('\n'),
    );
  });

  it('treats an empty variable as unset', () => {
    expect(loadConfig({ ...REQUIRED_VARIABLES, PORT: '' }).PORT).toBe(3000);
  });

  it.each([
    ['DATABASE_URL', 'not a url'],
    ['DATABASE_URL', 'postgres://127.0.0.1/crewglow'],
    ['DATABASE_URL', 'mysql://127.0.0.1:3306'],
    ['SIGNING_SECRET', 'x'.repeat(31)],
    ['SMTP_URL', 'http://127.0.0.1:1025'],
    ['MAIL_FROM', 'Crewglow'],
    ['COMPANY_TIME_ZONE', 'Mars/Olympus'],
    ['IOS_INSTALL_URL', 'javascript:alert(1)'],
    ['PORT', '70000'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`\n  ${name}: `);
  });

  it('keeps a malformed value out of the message', () => {
    const environment = {
      ...REQUIRED_VARIABLES,
      DATABASE_URL: 'postgres://user:database-password@host/name',
    };

    expect(() => loadConfig(environment)).toThrow(
      new Error(
        'Invalid environment variables:\n  DATABASE_URL: expected mysql://user:password@host:port/database',
      ),
    );
  });
});
