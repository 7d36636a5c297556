import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AdminRaffle } from '@/api/raffles.api';
import { Avatar } from '@/components/media/Avatar';
import { Thumbnail } from '@/components/media/Thumbnail';
import { ActionMenu } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatAudience } from '@/features/content/audience';
import { useTags } from '@/features/tags/queries';
import { joinCaption } from '@/lib/format';
import { spacing } from '@/theme/tokens';
import { formatEntryCount, formatRaffleDate } from '../format';
import { useIsDrawing } from '../queries';
import { useRaffleActions } from '../use-raffle-actions';

const STATUS_APPEARANCE = {
  open: { tone: 'accent', icon: 'time' },
  drawn: { tone: 'success', icon: 'trophy' },
  cancelled: { tone: 'secondary', icon: 'close-circle' },
} as const;

export interface AdminRaffleCardProps {
  raffle: AdminRaffle;
  onShowWinner: (raffle: AdminRaffle) => void;
}

export function AdminRaffleCard({ raffle, onShowWinner }: AdminRaffleCardProps) {
  const { t } = useTranslation();
  const { data: tags } = useTags();
  const actions = useRaffleActions(raffle, onShowWinner);
  const isDrawing = useIsDrawing(raffle);
  const { title, status, winner } = raffle;

  return (
    <Card isFlush>
      <Column style={styles.content}>
        <Row>
          <Thumbnail media={raffle.image} icon="gift" />
          <Column gap="none" isFlexible>
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
            <Text variant="caption" tone="muted">
              {joinCaption([raffle.prize, formatAudience(raffle, tags)])}
            </Text>
          </Column>
          <View style={styles.menu}>
            <ActionMenu
              label={t('raffles.actionsFor', { title })}
              actions={[
                status === 'open' && {
                  icon: 'close-circle-outline',
                  tone: 'warning',
                  label: t('raffles.cancelRaffle'),
                  onPress: actions.confirmCancellation,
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
        <Row gap="sm" isWrapping>
          <Chip
            {...STATUS_APPEARANCE[status]}
            label={isDrawing ? t('raffles.drawing') : formatRaffleDate(raffle)}
          />
          <Chip tone="like" icon="ticket" label={formatEntryCount(raffle.entryCount)} />
        </Row>
        {status === 'open' && (
          <Row align="stretch" isStackedForLargeText>
            <Button
              isCompact
              isFlexible
              variant="secondary"
              label={t('common.edit')}
              accessibilityLabel={t('raffles.actionFor', { action: t('common.edit'), title })}
              onPress={actions.openEditor}
            />
            <Button
              isCompact
              isFlexible
              label={t('raffles.drawNow')}
              accessibilityLabel={t('raffles.actionFor', { action: t('raffles.drawNow'), title })}
              isLoading={actions.isDrawPending}
              onPress={actions.confirmDraw}
            />
          </Row>
        )}
      </Column>
      {winner && (
        <>
          <Divider inset={spacing.lg} />
          <ListRow
            leading={<Avatar person={winner} />}
            title={winner.name}
            subtitle={t('raffles.winnerContact')}
            onPress={() => onShowWinner(raffle)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  menu: { marginHorizontal: -spacing.md },
});
