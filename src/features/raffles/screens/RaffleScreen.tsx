import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Raffle } from '@/api/raffles.api';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { getAspectRatio } from '@/components/media/MediaImage';
import { getShownData, QueryState } from '@/components/states/QueryState';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/lib/screen-types';
import { radii } from '@/theme/tokens';
import { EntryControl } from '../components/EntryControl';
import { RaffleOutcome } from '../components/RaffleOutcome';
import { RafflePicture } from '../components/RafflePicture';
import { RaffleDetailSkeleton } from '../components/RafflesSkeleton';
import { formatEntryCount, formatRaffleDate } from '../format';
import { useRaffle } from '../queries';

function RaffleDetails({ raffle }: { raffle: Raffle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { image, isWinner } = raffle;
  const isOpen = raffle.status === 'open';

  return (
    <>
      {isWinner && <RaffleOutcome raffle={raffle} />}
      <RafflePicture
        raffle={raffle}
        label={t('media.openPhoto')}
        onPress={image ? () => navigation.navigate('ImageViewer', { images: [image] }) : undefined}
        style={[styles.picture, { aspectRatio: image ? getAspectRatio(image) : 2 }]}
      />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {raffle.title}
        </Text>
        <Text tone="secondary">{t('raffles.prizeLine', { prize: raffle.prize })}</Text>
      </Column>
      {!isOpen && !isWinner && (
        <Card>
          <RaffleOutcome raffle={raffle} />
        </Card>
      )}
      <RowGroup>
        <ListRow
          icon="calendar"
          title={formatRaffleDate(raffle)}
          subtitle={isOpen ? t('raffles.drawMethod') : undefined}
        />
        <ListRow
          icon="ticket"
          tone="like"
          title={formatEntryCount(raffle.entryCount)}
          subtitle={isOpen ? t('raffles.freeEntry') : undefined}
        />
      </RowGroup>
      <Card>
        <SectionHeader variant="cardTitle" title={t('raffles.rules')} />
        <Text tone="secondary">{raffle.rules}</Text>
      </Card>
    </>
  );
}

export function RaffleScreen({ route }: ScreenProps<'Raffle'>) {
  const { t } = useTranslation();
  const raffleQuery = useRaffle(route.params.raffleId);
  const shownRaffle = getShownData(raffleQuery);

  return (
    <Screen
      header={<Header title={t('raffles.detailTitle')} />}
      footer={shownRaffle?.status === 'open' && <EntryControl raffle={shownRaffle} />}
    >
      <ScrollContent queries={[raffleQuery]}>
        <QueryState query={raffleQuery} skeleton={<RaffleDetailSkeleton />}>
          {(raffle) => <RaffleDetails raffle={raffle} />}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { borderRadius: radii.card } });
