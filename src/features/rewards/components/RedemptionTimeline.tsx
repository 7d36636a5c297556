import { t } from 'i18next';
import { View } from 'react-native';
import type { Redemption, RedemptionStatus } from '@/api/rewards.api';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDateTime, joinCaption } from '@/lib/format';
import { createThemedStyles } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { NoteBubble } from './NoteBubble';

const UPCOMING_STATUSES: Record<RedemptionStatus, ('approved' | 'delivered')[]> = {
  pending: ['approved', 'delivered'],
  approved: ['delivered'],
  delivered: [],
  rejected: [],
};

const MARKERS = {
  done: { name: 'checkmark-circle', tone: 'success' },
  rejected: { name: 'close-circle', tone: 'danger' },
  upcoming: { name: 'ellipse-outline', tone: 'muted' },
} as const;

interface Step {
  state: keyof typeof MARKERS;
  title: string;
  caption?: string;
  note?: string | null;
}

function buildSteps(redemption: Redemption): Step[] {
  const refundText = t('rewards.refunded', { points: t('common.pointCount', { count: redemption.cost }) });
  const pastSteps = redemption.timeline.map(({ status, actorName, note, createdAt }): Step => ({
    state: status === 'rejected' ? 'rejected' : 'done',
    title: t(`rewards.steps.${status}`, { name: actorName }),
    caption: joinCaption([formatDateTime(createdAt), status === 'rejected' && refundText]),
    note: status === 'pending' ? redemption.memberNote : note,
  }));
  const upcomingSteps = UPCOMING_STATUSES[redemption.status].map((status): Step => ({
    state: 'upcoming',
    title: t(`rewards.upcomingSteps.${status}`),
  }));
  return [...pastSteps, ...upcomingSteps];
}

function TimelineStep({ step: { state, title, caption, note }, isLast }: { step: Step; isLast: boolean }) {
  const styles = useStyles();
  const isUpcoming = state === 'upcoming';
  return (
    <Row role="listitem" align="stretch">
      <Column align="center" gap="none">
        <Icon {...MARKERS[state]} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column gap="sm" isFlexible style={!isLast && styles.spacedStep}>
        <View>
          <Text
            aria-label={isUpcoming ? t('rewards.stepNotYet', { step: title }) : undefined}
            variant={isUpcoming ? 'body' : 'label'}
            tone={isUpcoming ? 'muted' : 'text'}
          >
            {title}
          </Text>
          {caption ? (
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          ) : null}
        </View>
        {note ? <NoteBubble text={note} /> : null}
      </Column>
    </Row>
  );
}

export function RedemptionTimeline({ redemption }: { redemption: Redemption }) {
  const steps = buildSteps(redemption);
  return (
    <View role="list">
      {steps.map((step, index) => (
        <TimelineStep key={step.title} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  connector: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.border },
  spacedStep: { paddingBottom: spacing.md },
}));
