import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Audience } from '@/api/audience.api';
import { LIMITS } from '@/api/limits';
import type { AdminPoll } from '@/api/polls.api';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { confirmAudience, getAudience } from '@/features/content/audience';
import { getDefaultDeadline } from '@/features/content/components/DeadlineField';
import { showTimeError } from '@/features/content/show-time-error';
import { useChangedFields } from '@/features/content/use-changed-fields';
import { formatDateTime } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { useCreatePoll, useUpdatePoll } from './queries';

export interface PollFormValues {
  question: string;
  options: { label: string }[];
  closesAt: Date;
  audience: Audience;
  shouldNotify: boolean;
  scheduledAt: Date | null;
}

function getInitialValues(poll: AdminPoll | undefined): PollFormValues {
  return {
    question: poll?.question ?? '',
    options:
      poll?.options.map(({ label }) => ({ label })) ??
      Array.from({ length: LIMITS.minPollOptionCount }, () => ({ label: '' })),
    closesAt: poll ? new Date(poll.closesAt) : getDefaultDeadline(),
    audience: getAudience(poll),
    shouldNotify: poll?.schedule?.shouldNotify ?? true,
    scheduledAt: poll?.schedule ? new Date(poll.schedule.publishAt) : null,
  };
}

function buildPollFields({ question, options, closesAt, audience }: PollFormValues) {
  return {
    question,
    options: options.map(({ label }) => label),
    closesAt: closesAt.toISOString(),
    ...audience,
  };
}

function showTimeErrors(errors: FieldErrors<PollFormValues>): void {
  showTimeError(errors.closesAt ?? errors.scheduledAt);
}

export function usePollForm(poll: AdminPoll | undefined) {
  const { t } = useTranslation();
  const { control, getValues, handleSubmit, formState } = useForm({ defaultValues: getInitialValues(poll) });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const getChangedFields = useChangedFields(buildPollFields(getInitialValues(poll)));
  const createPoll = useCreatePoll();
  const updatePoll = useUpdatePoll();
  const mutation = poll ? updatePoll : createPoll;
  const isScheduled = useWatch({ control, name: 'scheduledAt' }) !== null;
  const isDraft = !poll || poll.status === 'draft';

  /** An undefined `status` leaves the poll published or archived, as it is. */
  function savePoll(values: PollFormValues, status: 'draft' | 'published' | undefined, message: string) {
    // Saving as a draft cancels a schedule.
    const scheduledAt =
      status === 'published' && values.scheduledAt ? values.scheduledAt.toISOString() : null;
    const publication = { status, shouldNotify: values.shouldNotify, ...(isDraft && { scheduledAt }) };
    const fields = buildPollFields(values);
    function finishEditing() {
      showToast('success', message);
      leaveScreen();
    }

    if (poll) {
      updatePoll.submitRequest(
        { id: poll.id, ...getChangedFields(fields), ...publication },
        { onSuccess: finishEditing },
      );
    } else {
      createPoll.submitRequest({ ...fields, ...publication }, { onSuccess: finishEditing });
    }
  }

  return {
    control,
    getValues,
    isDraft,
    isScheduled,
    isSavingDraft: mutation.isPending && mutation.variables?.status === 'draft',
    isPublishing: mutation.isPending && mutation.variables?.status !== 'draft',
    saveDraft: handleSubmit((values) => savePoll(values, 'draft', t('polls.draftSaved')), showTimeErrors),
    publishPoll: handleSubmit(async (values) => {
      if (await confirmAudience(values.audience)) {
        const message = values.scheduledAt
          ? t('reach.schedule.scheduledFor', { date: formatDateTime(values.scheduledAt) })
          : t('polls.published');
        savePoll(values, 'published', message);
      }
    }, showTimeErrors),
    saveChanges: handleSubmit(async (values) => {
      if (await confirmAudience(values.audience, poll)) {
        savePoll(values, undefined, t('common.saved'));
      }
    }, showTimeErrors),
  };
}
