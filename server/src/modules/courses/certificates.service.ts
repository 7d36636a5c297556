import { randomInt } from 'node:crypto';
import type { ActorContext, Context } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { createId } from '../../lib/ids.ts';
import { presentName } from '../members/person.ts';
import {
  findCertificateByCode,
  findUserCertificate,
  insertCertificate,
  type CertificateRow,
} from './certificates.repository.ts';
import type { Certificate } from './certificates.schemas.ts';

// Without 0, O, 1, I and L, which are confused when a code is read from an image.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const MAX_CODE_ATTEMPT_COUNT = 5;

export function createCertificateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function presentCertificate(context: Context, row: CertificateRow): Certificate {
  return {
    ...row,
    recipientName: presentName(context, row.recipientName),
    companyName: context.config.COMPANY_NAME,
  };
}

/** Generates another code when one is already in use. */
export async function issueCertificate(
  { database, now }: Context,
  fields: { userId: string; courseId: string; courseTitle: string },
): Promise<void> {
  for (let attemptCount = 0; attemptCount < MAX_CODE_ATTEMPT_COUNT; attemptCount += 1) {
    const certificate = { ...fields, id: createId(), code: createCertificateCode(), issuedAt: now };
    if (await insertCertificate(database, certificate)) {
      return;
    }
  }
  throw new Error(
    `certificate of user ${fields.userId} for course ${fields.courseId} violated a unique key ${MAX_CODE_ATTEMPT_COUNT} times`,
  );
}

export async function getOwnCertificate(context: ActorContext, id: string): Promise<Certificate> {
  const row = await findUserCertificate(context.database, context.actor.id, id);
  return presentCertificate(context, requireFound(row, 'certificate', id));
}

export async function getCertificateByCode(context: Context, code: string): Promise<Certificate> {
  const row = await findCertificateByCode(context.database, code);
  return presentCertificate(context, requireFound(row, 'certificate', code));
}
