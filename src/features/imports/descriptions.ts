import { t } from 'i18next';
import { ApiError, getErrorMessage, hasErrorCode } from '@/api/api-error';
import type { ImportOutcome, ImportRow } from '@/api/imports.api';
import { LIMITS } from '@/api/limits';
import type { IconName } from '@/components/ui/Icon';
import { formatBirthday } from '@/features/members/birthday';
import { imports } from '@/i18n/en/imports';
import { formatFileSize } from '@/lib/format';
import type { Tone } from '@/theme/colors';

export const OUTCOME_APPEARANCE: Record<ImportOutcome, { icon: IconName; tone: Tone }> = {
  create: { icon: 'person-add', tone: 'success' },
  update: { icon: 'create', tone: 'accent' },
  unchanged: { icon: 'checkmark-done', tone: 'muted' },
  invalid: { icon: 'warning', tone: 'danger' },
};

function isKeyOf<Strings extends object>(strings: Strings, key: PropertyKey): key is keyof Strings {
  return key in strings;
}

/** Says why an upload failed or its whole file was refused, and what to do. */
export function describeUploadError(error: Error): string {
  if (hasErrorCode(error, 'network')) {
    return t('imports.connectionLost');
  }
  if (!(error instanceof ApiError) || !isKeyOf(imports.refusals, error.code)) {
    return getErrorMessage(error);
  }
  // The path of the field error, such as `lines.12` or `columns.email`, locates the cause.
  const [, location = ''] = Object.keys(error.fieldErrors)[0]?.split('.') ?? [];
  return t(`imports.refusals.${error.code}`, {
    lineNumber: location,
    column: isKeyOf(imports.columns, location) ? t(`imports.columns.${location}`) : location,
    rowLimit: LIMITS.importRowCount,
    sizeLimit: formatFileSize(LIMITS.fileBytes),
  });
}

export function describeProblem({ code, value, otherLineNumber }: ImportRow['problems'][number]): string {
  return t(`imports.problems.${code}`, {
    value,
    otherLineNumber,
    lengthLimit: LIMITS.titleLength,
    tagLimit: LIMITS.tagCount,
  });
}

function describeChange<Value>(
  label: string,
  change: { from: Value | null; to: Value } | undefined,
  formatValue: (value: Value) => string = String,
) {
  return change
    ? [{ label, from: change.from === null ? null : formatValue(change.from), to: formatValue(change.to) }]
    : [];
}

/** A new member's name is left out, since it is the row's title. */
export function describeChanges({ outcome, changes }: ImportRow) {
  return [
    ...describeChange(t('imports.columns.name'), outcome === 'create' ? undefined : changes.name),
    ...describeChange(t('imports.columns.kind'), changes.kind, (kind) => t(`common.kinds.${kind}`)),
    ...describeChange(t('imports.columns.phone'), changes.phone),
    ...describeChange(t('imports.columns.birthday'), changes.birthday, formatBirthday),
  ];
}
