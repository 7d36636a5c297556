import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ReportedComment } from '@/api/moderation.api';
import { Avatar } from '@/components/media/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatTimeAgo } from '@/lib/format';
import { sizes, spacing } from '@/theme/tokens';
import { useDismissReports, useRemoveComment } from '../admin-queries';
import { CommentQuote } from './CommentQuote';

/** In a list it must be keyed by the comment's id. */
export function ReportedCommentCard({ item: { comment, postTitle, reasons } }: { item: ReportedComment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dismissReports = useDismissReports(comment);
  const { confirmAndRemove, isRemoving } = useRemoveComment(comment);
  const { name } = comment.author;
  const title = postTitle ?? t('moderation.queue.untitledPost');
  const totalCount = reasons.reduce((sum, { reportCount }) => sum + reportCount, 0);

  function formatReason({ reason, reportCount }: ReportedComment['reasons'][number]): string {
    const label = t(`moderation.reasons.${reason}`);
    return reportCount > 1
      ? t('moderation.queue.reasonWithCount', { reason: label, count: reportCount })
      : label;
  }

  return (
    <Card>
      <Row>
        <Avatar person={comment.author} />
        <Column gap="none" isFlexible>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {formatTimeAgo(comment.createdAt)}
          </Text>
        </Column>
      </Row>
      <CommentQuote text={comment.text} />
      <Row gap="sm" isWrapping>
        <Chip icon="flag" tone="danger" label={t('moderation.queue.reportCount', { count: totalCount })} />
        {reasons.map((entry) => (
          <Chip key={entry.reason} tone="warning" label={formatReason(entry)} />
        ))}
      </Row>
      <Touchable
        aria-label={t('moderation.queue.openComments', { title })}
        onPress={() => navigation.navigate('AdminComments', { postId: comment.postId })}
        style={styles.post}
      >
        <Icon name="newspaper-outline" size={18} tone="muted" />
        <Text tone="secondary" numberOfLines={2} style={styles.postTitle}>
          {title}
        </Text>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Touchable>
      <Row align="stretch" isStackedForLargeText>
        <Button
          isCompact
          isFlexible
          variant="secondary"
          label={t('moderation.queue.dismiss')}
          accessibilityLabel={t('moderation.queue.dismissLabel', { name })}
          isLoading={dismissReports.isPending}
          isDisabled={isRemoving}
          onPress={() => dismissReports.submitRequest()}
        />
        <Button
          isCompact
          isFlexible
          variant="danger"
          label={t('common.remove')}
          accessibilityLabel={t('moderation.removal.label', { name })}
          isLoading={isRemoving}
          isDisabled={dismissReports.isPending}
          onPress={confirmAndRemove}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  post: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  postTitle: { flex: 1 },
});
