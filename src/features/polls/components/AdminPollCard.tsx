import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AdminPoll } from '@/api/polls.api';
import { ActionMenu } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatAudience } from '@/features/content/audience';
import { useTags } from '@/features/tags/queries';
import { formatDateTime, joinCaption } from '@/lib/format';
import { spacing } from '@/theme/tokens';
import { formatClosingTime, formatVoteCount } from '../format';
import { usePollActions } from '../use-poll-actions';
import { PollResults } from './PollResults';

function StatusChip({ poll: { status, isClosed, schedule } }: { poll: AdminPoll }) {
  const { t } = useTranslation();
  if (schedule) {
    return (
      <Chip
        tone="accent"
        icon="time"
        label={t('reach.schedule.scheduledFor', { date: formatDateTime(schedule.publishAt) })}
      />
    );
  }
  if (status !== 'published') {
    return (
      <Chip tone={status === 'draft' ? 'warning' : 'secondary'} label={t(`content.statuses.${status}`)} />
    );
  }
  return isClosed ? <Chip label={t('polls.closed')} /> : <Chip tone="success" label={t('polls.open')} />;
}

function OptionLabels({ options }: Pick<AdminPoll, 'options'>) {
  return (
    <Column gap="sm">
      {options.map(({ id, label }) => (
        <Row key={id} gap="sm">
          <Icon name="ellipse-outline" size={16} tone="muted" />
          <Text tone="secondary" style={styles.wrappingText}>
            {label}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

export function AdminPollCard({ poll }: { poll: AdminPoll }) {
  const { t } = useTranslation();
  const { data: tags } = useTags();
  const actions = usePollActions(poll);
  const { question, status } = poll;

  return (
    <Card>
      <Row gap="sm">
        <Row gap="sm" isFlexible isWrapping>
          <StatusChip poll={poll} />
          <Text variant="caption" tone="muted" style={styles.wrappingText}>
            {formatClosingTime(poll)}
          </Text>
        </Row>
        <View style={styles.menu}>
          <ActionMenu
            label={t('polls.actionsFor', { question })}
            actions={[
              { icon: 'create-outline', label: t('common.edit'), onPress: actions.openEditor },
              status === 'published' && {
                icon: 'archive-outline',
                label: t('polls.archive'),
                onPress: actions.archivePoll,
              },
              status === 'archived' && {
                icon: 'arrow-undo-outline',
                label: t('polls.restore'),
                onPress: actions.restorePoll,
              },
              {
                icon: 'trash-outline',
                tone: 'danger',
                label: t('common.delete'),
                onPress: actions.confirmDeletion,
              },
            ]}
          />
        </View>
      </Row>
      <Text role="heading" variant="cardTitle">
        {question}
      </Text>
      {status === 'draft' && poll.voteCount === 0 ? (
        <OptionLabels options={poll.options} />
      ) : (
        <PollResults options={poll.options} areCountsShown={poll.voteCount > 0} />
      )}
      <Text variant="caption" tone="muted">
        {joinCaption([formatVoteCount(poll.voteCount), formatAudience(poll, tags)])}
      </Text>
      {status === 'draft' && (
        <Button
          isCompact
          variant="secondary"
          label={t('polls.continueEditing')}
          onPress={actions.openEditor}
        />
      )}
      {status === 'published' && !poll.isClosed && (
        <Button
          isCompact
          variant="secondary"
          label={t('polls.closeNow')}
          accessibilityLabel={t('polls.closeNowFor', { question })}
          isLoading={actions.isClosing}
          onPress={actions.confirmClosing}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrappingText: { flexShrink: 1 },
  // The menu keeps its full touch target without making the row taller.
  menu: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
