import { useTranslation } from 'react-i18next';
import type { Raffle } from '@/api/raffles.api';
import { Avatar } from '@/components/media/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Celebration } from './Celebration';

/** How a raffle ended: the member's own win, another winner, or the cancellation. */
export function RaffleOutcome({ raffle }: { raffle: Raffle }) {
  const { t } = useTranslation();
  const { winner, isEntered, cancellationReason } = raffle;

  if (raffle.isWinner) {
    return (
      <Celebration
        leading={<IconCircle name="trophy" tone="onFill" size={64} />}
        title={t('raffles.youWon')}
        message={t('raffles.youWonMessage')}
      />
    );
  }
  if (winner) {
    return (
      <Row accessible>
        <Avatar person={winner} />
        <Column gap="none" isFlexible>
          <Text variant="label">{winner.name}</Text>
          <Text variant="caption" tone="muted">
            {t(isEntered ? 'raffles.winnerAfterEntry' : 'raffles.winner')}
          </Text>
        </Column>
        <Icon name="trophy" tone="points" />
      </Row>
    );
  }
  return (
    <Row accessible>
      <IconCircle name="close" tone="muted" />
      <Column gap="none" isFlexible>
        <Text variant="label">{t(`raffles.cancellationReasons.${cancellationReason ?? 'admin'}`)}</Text>
        {isEntered && (
          <Text variant="caption" tone="muted">
            {t('raffles.pointsKept')}
          </Text>
        )}
      </Column>
    </Row>
  );
}
