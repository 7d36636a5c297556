import { t, type ParseKeys } from 'i18next';
import type { AuditDetails, AuditEvent } from '@/api/audit.api';
import { formatDate } from '@/lib/format';

// Unicode's isolates keep a right-to-left name from reordering its sentence. They also mark what is emphasised.
const ISOLATE_START = '\u2068';
const ISOLATE_END = '\u2069';
const ISOLATED_TEXT = /(\u2068[^\u2069]*\u2069)/;

interface Sentence {
  key: ParseKeys;
  /** Added to the values that `getCommonValues` returns. */
  values?: Record<string, string | number>;
}

function isolateText(text: string): string {
  return `${ISOLATE_START}${text}${ISOLATE_END}`;
}

function formatRule(amount: number, dailyCap: number | null): string {
  const points = t('common.pointCount', { count: amount });
  return t(dailyCap === null ? 'audit.uncappedRule' : 'audit.cappedRule', { points, dailyCap });
}

function getCommonValues({ actor, member, details }: AuditEvent) {
  return {
    ...details,
    actor: isolateText(actor?.name ?? t('audit.automaticActor')),
    member: member && isolateText(member.name),
    title: 'title' in details ? isolateText(details.title ?? t('audit.untitled')) : undefined,
    tagName: 'tagName' in details ? isolateText(details.tagName) : undefined,
    role: 'role' in details ? t(`common.roles.${details.role}`) : undefined,
    count: 'memberCount' in details ? details.memberCount : undefined,
  };
}

function getMemberTagsSentence(details: Extract<AuditDetails, { action: 'member_tags_changed' }>): Sentence {
  const added = details.addedTagNames.map(isolateText).join(', ');
  const removed = details.removedTagNames.map(isolateText).join(', ');
  if (added && removed) {
    return { key: 'audit.sentences.member_tags_changed', values: { added, removed } };
  }
  return { key: `audit.sentences.member_tags_${added ? 'added' : 'removed'}`, values: { added, removed } };
}

function getSentence({ actor, member, details }: AuditEvent): Sentence {
  switch (details.action) {
    case 'role_changed':
      return {
        key: 'audit.sentences.role_changed',
        values: { previousRole: t(`common.roles.${details.previousRole}`) },
      };
    case 'member_kind_changed':
      return {
        key: 'audit.sentences.member_kind_changed',
        values: { kind: t(`common.kinds.${details.kind}`) },
      };
    case 'end_date_changed':
      return details.endDate
        ? { key: 'audit.sentences.end_date_changed', values: { date: formatDate(details.endDate) } }
        : { key: 'audit.sentences.end_date_removed' };
    case 'account_deleted':
      return {
        key: `audit.sentences.${actor?.id === member?.id ? 'own_account_deleted' : 'account_deleted'}`,
      };
    case 'tag_updated':
      return {
        key: `audit.sentences.${details.previousTagName === details.tagName ? 'tag_updated' : 'tag_renamed'}`,
        values: { previousTagName: isolateText(details.previousTagName) },
      };
    case 'member_tags_changed':
      return getMemberTagsSentence(details);
    case 'point_rule_changed':
      return {
        key: 'audit.sentences.point_rule_changed',
        values: {
          reason: isolateText(t(`points.reasons.${details.reason}`)),
          previousRule: formatRule(details.previousAmount, details.previousDailyCap),
          rule: formatRule(details.amount, details.dailyCap),
        },
      };
    case 'balance_adjusted':
      return {
        key: `audit.sentences.${details.amount > 0 ? 'points_added' : 'points_removed'}`,
        values: { count: Math.abs(details.amount) },
      };
    case 'redemption_rejected':
      return { key: 'audit.sentences.redemption_rejected', values: { count: details.refundAmount } };
    case 'content_archived':
      return {
        key: `audit.sentences.${details.contentKind === 'event' ? 'event_cancelled' : 'content_archived'}`,
      };
    case 'directory_renamed':
      return {
        key: 'audit.sentences.directory_renamed',
        values: { previousTitle: isolateText(details.previousTitle) },
      };
    case 'raffle_drawn':
      return { key: 'audit.sentences.raffle_drawn', values: { count: details.entryCount } };
    default:
      return { key: `audit.sentences.${details.action}` };
  }
}

/** Returns an event's sentence, split so that names and titles can be emphasised. */
export function getSentenceParts(event: AuditEvent): { text: string; isEmphasized: boolean }[] {
  const { key, values } = getSentence(event);
  // A newer server can send an action that this version has no sentence for.
  const sentence = t([key, 'audit.sentences.unknown'], { ...getCommonValues(event), ...values });
  return sentence
    .split(ISOLATED_TEXT)
    .filter(Boolean)
    .map((text) => ({ text, isEmphasized: text.startsWith(ISOLATE_START) }));
}
