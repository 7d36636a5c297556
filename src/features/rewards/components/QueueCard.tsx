import { useTranslation } from 'react-i18next';
import type { AdminRedemption, RedemptionStatus, ReviewAction } from '@/api/rewards.api';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatTimeAgo, joinCaption } from '@/lib/format';
import type { Review } from '../use-review-flow';
import { MemberContact } from './MemberContact';
import { NoteBubble } from './NoteBubble';
import { RedemptionStatusChip } from './RedemptionStatusChip';
import { RedemptionTimeline } from './RedemptionTimeline';
import { RewardSummary } from './RewardSummary';

const ACTIONS: Record<RedemptionStatus, ReviewAction[]> = {
  pending: ['reject', 'approve'],
  approved: ['deliver'],
  delivered: [],
  rejected: [],
};

export interface QueueCardProps {
  redemption: AdminRedemption;
  onReview: (review: Review) => void;
}

export function QueueCard({ redemption, onReview }: QueueCardProps) {
  const { t } = useTranslation();
  const { itemName, member, memberNote, status } = redemption;
  const isOpen = ACTIONS[status].length > 0;

  return (
    <Card>
      <RewardSummary
        image={redemption.itemImage}
        name={itemName}
        caption={joinCaption([member.name, t('common.pointCount', { count: redemption.cost })])}
        trailing={
          isOpen ? (
            <Text variant="caption" tone="muted">
              {formatTimeAgo(redemption.createdAt)}
            </Text>
          ) : (
            <RedemptionStatusChip status={status} />
          )
        }
      />
      <MemberContact member={member} />
      {isOpen && !member.active && (
        <Notice tone="warning" icon="person-remove" message={t('rewards.queue.deactivated')} />
      )}
      {status === 'pending' ? (
        memberNote && <NoteBubble text={memberNote} />
      ) : (
        <>
          <Divider />
          <RedemptionTimeline redemption={redemption} />
        </>
      )}
      {isOpen && (
        <Row align="stretch" isStackedForLargeText>
          {ACTIONS[status].map((action) => (
            <Button
              key={action}
              isCompact
              isFlexible
              variant={action === 'reject' ? 'danger' : 'primary'}
              label={t(`rewards.queue.actions.${action}`)}
              accessibilityLabel={t('rewards.queue.actionLabel', {
                action: t(`rewards.queue.actions.${action}`),
                itemName,
                name: member.name,
              })}
              onPress={() => onReview({ redemption, action })}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
