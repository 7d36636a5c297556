import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { FormSkeleton } from '@/components/states/Skeleton';
import type { ScreenProps } from '@/lib/screen-types';
import { EventForm } from '../components/EventForm';
import { useEditableEvent } from '../queries';

function ExistingEventEditor({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('calendar.editTitles.event')}
      query={useEditableEvent(eventId)}
      skeleton={<FormSkeleton />}
    >
      {(event) => <EventForm event={event} />}
    </QueryScreen>
  );
}

export function EventEditorScreen({ route }: ScreenProps<'EventEditor'>) {
  return route.params ? <ExistingEventEditor eventId={route.params.eventId} /> : <EventForm />;
}
