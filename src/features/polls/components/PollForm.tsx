import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import type { AdminPoll } from '@/api/polls.api';
import { FormTextField } from '@/components/forms/FormTextField';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AudienceField } from '@/features/content/components/AudienceField';
import { ComposerSwitch } from '@/features/content/components/ComposerSwitch';
import { DeadlineField } from '@/features/content/components/DeadlineField';
import { NotifySwitch } from '@/features/content/components/NotifySwitch';
import { ScheduleRow } from '@/features/reach/components/ScheduleRow';
import { sizes } from '@/theme/tokens';
import { formatClosingTime } from '../format';
import { usePollForm } from '../use-poll-form';
import { PollOptionFields } from './PollOptionFields';
import { PollResults } from './PollResults';

export function PollForm({ poll }: { poll?: AdminPoll }) {
  const { t } = useTranslation();
  const { control, getValues, ...form } = usePollForm(poll);

  const footer = form.isDraft ? (
    <Row align="stretch">
      <Button
        isFlexible
        variant="secondary"
        label={t('content.saveDraft')}
        isLoading={form.isSavingDraft}
        onPress={form.saveDraft}
      />
      <Button
        isFlexible
        label={t(form.isScheduled ? 'reach.schedule.action' : 'content.publish')}
        isLoading={form.isPublishing}
        onPress={form.publishPoll}
      />
    </Row>
  ) : (
    <Button label={t('common.saveChanges')} isLoading={form.isPublishing} onPress={form.saveChanges} />
  );

  return (
    <Screen header={<Header title={t(poll ? 'polls.editPoll' : 'polls.newPoll')} />} footer={footer}>
      <ScrollContent gap="lg">
        {!poll && <ComposerSwitch kind="poll" />}
        <FormTextField
          control={control}
          name="question"
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          label={t('polls.question')}
          placeholder={t('polls.questionPlaceholder')}
          characterLimit={LIMITS.titleLength}
          style={{ minHeight: sizes.touchTarget }}
        />
        <Card>
          <SectionHeader variant="cardTitle" title={t('polls.options')} />
          {poll && poll.voteCount > 0 ? (
            <>
              <PollResults options={poll.options} areCountsShown />
              <Text variant="caption" tone="muted">
                {t('polls.optionsLocked')}
              </Text>
            </>
          ) : (
            <PollOptionFields control={control} getValues={getValues} />
          )}
        </Card>
        {poll?.isClosed ? (
          <Notice icon="lock-closed" message={formatClosingTime(poll)} />
        ) : (
          <DeadlineField
            control={control}
            name="closesAt"
            label={t('polls.closingTime')}
            hint={t('polls.closingTimeHint')}
          />
        )}
        <Controller
          control={control}
          name="audience"
          render={({ field }) => <AudienceField value={field.value} onChange={field.onChange} />}
        />
        {form.isDraft && !poll?.publishedAt && (
          <RowGroup>
            <ScheduleRow
              control={control}
              name="scheduledAt"
              validate={(time, { closesAt }) =>
                time < closesAt ? undefined : t('reach.schedule.closesTooEarly')
              }
            />
          </RowGroup>
        )}
        {form.isDraft && (
          <Controller
            control={control}
            name="shouldNotify"
            render={({ field }) => <NotifySwitch value={field.value} onChange={field.onChange} />}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
