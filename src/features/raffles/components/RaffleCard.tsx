import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Raffle } from '@/api/raffles.api';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinCaption } from '@/lib/format';
import { spacing } from '@/theme/tokens';
import { formatEntryCount, formatRaffleDate } from '../format';
import { EntryControl } from './EntryControl';
import { RaffleOutcome } from './RaffleOutcome';
import { RafflePicture } from './RafflePicture';

export function RaffleCard({ raffle }: { raffle: Raffle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOpen = raffle.status === 'open';
  const openRaffle = () => navigation.navigate('Raffle', { raffleId: raffle.id });

  return (
    <Card isFlush>
      <RafflePicture raffle={raffle} label={raffle.prize} onPress={openRaffle} style={styles.picture} />
      <Touchable onPress={openRaffle} style={styles.summary}>
        <Text variant="cardTitle">{raffle.title}</Text>
        <Text tone="secondary">{raffle.prize}</Text>
        <Row gap="sm" align="flex-end">
          <Text variant="caption" tone="muted" style={styles.caption}>
            {joinCaption([
              formatRaffleDate(raffle),
              raffle.entryCount > 0 && formatEntryCount(raffle.entryCount),
            ])}
          </Text>
          <Row gap="none">
            <Text variant="caption" tone="accent">
              {t('raffles.rules')}
            </Text>
            <Icon name="chevron-forward" size={14} tone="accent" />
          </Row>
        </Row>
      </Touchable>
      <View style={styles.footer}>
        {/* A recycled list cell must not keep the previous raffle's request. */}
        {isOpen ? <EntryControl key={raffle.id} raffle={raffle} /> : <RaffleOutcome raffle={raffle} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 2.2 },
  summary: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  caption: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
