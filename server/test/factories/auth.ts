import type { Test } from 'supertest';
import { createClient, requireSuccess } from '../client.ts';
import { dependencies } from '../test-server.ts';

export function postCodeRequest(email: string): Test {
  return createClient().post('/auth/code', { email });
}

export function postCode(email: string, code: string): Test {
  return createClient().post('/auth/verify', { email, code });
}

/** Requests a sign-in code and returns it as the mail shows it. */
export async function requestCode(email: string): Promise<string> {
  await requireSuccess(postCodeRequest(email));
  const code = dependencies.mailer.mails.at(-1)?.text.match(/\d{6}/)?.[0];
  if (!code) {
    throw new Error(`no mail with a code was sent to ${email}`);
  }
  return code;
}

export async function signIn(email: string): Promise<{ token: string }> {
  return requireSuccess(postCode(email, await requestCode(email)));
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
