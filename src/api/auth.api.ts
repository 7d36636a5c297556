import { getLanguage } from '@/i18n/i18n';
import { requestApi } from './client';
import type { RequestBody } from './types';

export function requestSignInCode(email: string) {
  return requestApi('post', '/auth/code', { body: { email, language: getLanguage() } });
}

export function verifySignInCode(body: RequestBody<'post', '/auth/verify'>) {
  return requestApi('post', '/auth/verify', { body });
}

export function endSession() {
  return requestApi('post', '/auth/sign-out');
}

export function endAllSessions() {
  return requestApi('post', '/auth/sign-out-everywhere');
}
