import type { AuditDetails, AuditEvent } from '@/api/audit.api';
import { initializeI18n } from '@/i18n/i18n';
import { getSentenceParts } from './sentences';

const ALEX = { id: 'alex', name: 'Alex', photoFileId: null, photoUrl: null };
const SAM = { id: 'sam', name: 'Sam', photoFileId: null, photoUrl: null };

/** Returns the sentence with its emphasised parts between asterisks. */
function formatSentence(details: AuditDetails, overrides: Partial<AuditEvent> = {}): string {
  const createdAt = '2027-03-01T09:00:00.000Z';
  return getSentenceParts({
    id: 'event',
    category: 'roles',
    actor: ALEX,
    member: SAM,
    details,
    createdAt,
    ...overrides,
  })
    .map(({ text, isEmphasized }) => (isEmphasized ? `*${text.slice(1, -1)}*` : text))
    .join('');
}

beforeAll(initializeI18n);

describe('getSentenceParts', () => {
  it.each<[AuditDetails, string]>([
    [
      { action: 'role_changed', previousRole: 'member', role: 'superadmin' },
      '*Alex* changed the role of *Sam* from Member to Super admin',
    ],
    [{ action: 'balance_adjusted', amount: -1 }, '*Alex* took 1 point from *Sam*'],
    [
      { action: 'members_tag_added', tagName: 'South', memberCount: 2 },
      '*Alex* added the tag *South* to 2 members',
    ],
    [
      { action: 'member_tags_changed', addedTagNames: [], removedTagNames: ['North', 'Sales'] },
      '*Alex* removed *North*, *Sales* from the tags of *Sam*',
    ],
    [
      { action: 'raffle_drawn', title: 'Bike', entryCount: 12 },
      '*Alex* drew the raffle *Bike* from 12 entries. *Sam* won',
    ],
    [
      { action: 'content_archived', contentKind: 'event', title: 'Picnic' },
      '*Alex* cancelled the event *Picnic*',
    ],
  ])('formats %j', (details, expectedSentence) => {
    expect(formatSentence(details)).toBe(expectedSentence);
  });

  it('formats a timed draw without entries', () => {
    const details = { action: 'raffle_drawn', title: 'Bike', entryCount: 0 } as const;

    expect(formatSentence(details, { actor: null, member: null })).toBe(
      '*Crewglow* drew the raffle *Bike*, which had no entries',
    );
  });

  it('keeps markup and placeholders in a title as text', () => {
    const title = '<b>{{actor}}</b> $t(common.back) $&';

    expect(formatSentence({ action: 'content_published', contentKind: 'post', title })).toBe(
      '*Alex* published *<b>{{actor}}</b> $t(common.back) $&*',
    );
  });
});
