import { useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CalendarEvent, EventChanges, EventInput } from '@/api/calendar.api';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { confirmAudience } from '@/features/content/audience';
import { showTimeError } from '@/features/content/show-time-error';
import { useChangedFields } from '@/features/content/use-changed-fields';
import { showToast } from '@/lib/toast';
import { buildEventFormValues, buildEventInput, type EventFormValues } from './event-form';
import { isEventOver } from './event-format';
import { useDeleteEvent, useSaveEvent } from './queries';

function showEndError(errors: FieldErrors<EventFormValues>): void {
  showTimeError(errors.end);
}

export function useEventEditor(event: CalendarEvent | undefined) {
  const { t } = useTranslation();
  const isPublished = event?.status === 'published';
  const initialValues = buildEventFormValues(event);
  const { control, handleSubmit, formState } = useForm({ defaultValues: initialValues });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const getChangedFields = useChangedFields<EventChanges>(
    buildEventInput(initialValues, isPublished ? 'published' : 'draft'),
    [['startsAt', 'endsAt']],
  );
  const saveEvent = useSaveEvent(event?.id, getChangedFields);
  const deleteEvent = useDeleteEvent();
  const doesChangeNotify = isPublished && event.kind === 'event' && !isEventOver(event);

  function finishEditing(message: string) {
    showToast('success', message);
    leaveScreen();
  }

  function submitEvent(values: EventFormValues, status: EventInput['status'], successMessage: string) {
    saveEvent.submitRequest(buildEventInput(values, status), {
      onSuccess: () => finishEditing(successMessage),
    });
  }

  async function publishEvent(values: EventFormValues) {
    if (await confirmAudience(values.audience, isPublished ? event : undefined)) {
      submitEvent(values, 'published', t(isPublished ? 'common.saved' : 'calendar.published'));
    }
  }

  async function confirmDeletion({ id, title }: CalendarEvent) {
    const isConfirmed = await requestConfirmation({
      title: t('calendar.deleteTitle', { title }),
      message: t(doesChangeNotify ? 'calendar.cancelMessage' : 'calendar.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteEvent.submitRequest(id, { onSuccess: () => finishEditing(t('calendar.deleted')) });
    }
  }

  return {
    control,
    isPublished,
    willNotifyOfMove: doesChangeNotify && Boolean(formState.dirtyFields.start),
    savingStatus: saveEvent.isPending ? saveEvent.variables?.status : undefined,
    isDeleting: deleteEvent.isPending,
    saveDraft: handleSubmit((values) => submitEvent(values, 'draft', t('calendar.draftSaved')), showEndError),
    publishEvent: handleSubmit(publishEvent, showEndError),
    confirmDeletion,
  };
}
