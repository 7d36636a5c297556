import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CalendarEvent, EventKind } from '@/api/calendar.api';
import { LIMITS } from '@/api/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Row } from '@/components/ui/Stack';
import { AudienceField } from '@/features/content/components/AudienceField';
import { ComposerSwitch } from '@/features/content/components/ComposerSwitch';
import { ENTRY_APPEARANCE } from '../agenda';
import { useEventEditor } from '../use-event-editor';
import { CommemorativeDateField, EventTimeFields, YearlySwitch } from './EventTimeFields';

const EVENT_KINDS: EventKind[] = ['event', 'commemorative'];

function KindChoice({ value, onChange }: { value: EventKind; onChange: (kind: EventKind) => void }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('calendar.kind')} gap="sm" isWrapping>
      {EVENT_KINDS.map((kind) => (
        <ChoiceChip
          key={kind}
          role="radio"
          icon={ENTRY_APPEARANCE[kind].icon}
          label={t(`calendar.kinds.${kind}`)}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </Row>
  );
}

export function EventForm({ event }: { event?: CalendarEvent }) {
  const { t } = useTranslation();
  const { control, ...editor } = useEventEditor(event);
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { value: audience, onChange: setAudience } = useController({ control, name: 'audience' }).field;

  const footer = (
    <Row align="stretch">
      {!editor.isPublished && (
        <Button
          isFlexible
          variant="secondary"
          label={t('content.saveDraft')}
          isLoading={editor.savingStatus === 'draft'}
          onPress={editor.saveDraft}
        />
      )}
      <Button
        isFlexible
        label={t(editor.isPublished ? 'common.saveChanges' : 'content.publish')}
        isLoading={editor.savingStatus === 'published'}
        onPress={editor.publishEvent}
      />
    </Row>
  );

  return (
    <Screen
      header={<Header title={t(event ? `calendar.editTitles.${kind}` : 'calendar.newEvent')} />}
      footer={footer}
    >
      <ScrollContent gap="lg">
        {!event && <ComposerSwitch kind="event" />}
        {!event && <KindChoice value={kind} onChange={setKind} />}
        <FormTextField
          control={control}
          name="title"
          label={t('calendar.title')}
          placeholder={t(`calendar.titlePlaceholders.${kind}`)}
          characterLimit={LIMITS.titleLength}
        />
        <Card>
          <SectionHeader variant="cardTitle" title={t(`calendar.scheduleTitles.${kind}`)} />
          {kind === 'event' ? (
            <>
              <EventTimeFields control={control} />
              {editor.willNotifyOfMove && <Notice icon="notifications" message={t('calendar.moveNotice')} />}
              <FormTextField
                control={control}
                name="location"
                isOptional
                label={t('calendar.location')}
                placeholder={t('calendar.locationPlaceholder')}
                characterLimit={LIMITS.titleLength}
              />
            </>
          ) : (
            <CommemorativeDateField control={control} />
          )}
        </Card>
        {kind === 'commemorative' && <YearlySwitch control={control} />}
        <FormTextField
          control={control}
          name="description"
          isOptional
          multiline
          label={t('calendar.description')}
          placeholder={t('calendar.descriptionPlaceholder')}
          characterLimit={LIMITS.descriptionLength}
        />
        <AudienceField value={audience} onChange={setAudience} />
        {event && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t(`calendar.deleteLabels.${kind}`)}
            isLoading={editor.isDeleting}
            onPress={() => editor.confirmDeletion(event)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
