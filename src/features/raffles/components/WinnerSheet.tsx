import { useTranslation } from 'react-i18next';
import type { AdminRaffle } from '@/api/raffles.api';
import { Avatar } from '@/components/media/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { openMailApp, openPhoneApp } from '@/lib/contact-links';
import { Celebration } from './Celebration';

export interface WinnerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  raffle: AdminRaffle;
}

/** Names the winner to an admin, with the ways to reach them about the prize. */
export function WinnerSheet({ raffle, isOpen, onClose }: WinnerSheetProps) {
  const { t } = useTranslation();
  const { title, winner, winnerEmail, winnerPhone } = raffle;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('raffles.winner')}>
      {winner && (
        <Celebration
          leading={<Avatar person={winner} size={72} />}
          title={winner.name}
          message={t('raffles.winnerOf', { title })}
        />
      )}
      <RowGroup>
        {winnerEmail ? (
          <ListRow
            icon="mail"
            title={winnerEmail}
            subtitle={t('raffles.email')}
            onPress={() => openMailApp(winnerEmail)}
          />
        ) : null}
        {winnerPhone ? (
          <ListRow
            icon="call"
            tone="success"
            title={winnerPhone}
            subtitle={t('raffles.phone')}
            onPress={() => openPhoneApp(winnerPhone)}
          />
        ) : null}
      </RowGroup>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
