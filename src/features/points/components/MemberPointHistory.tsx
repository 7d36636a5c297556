import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/states/QueryState';
import { RowsSkeleton } from '@/components/states/Skeleton';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useUserPointEntries } from '../queries';
import { PointEntryRow } from './PointEntryRow';

/** Another member's history, below the form that adjusts it. */
export function MemberPointHistory({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const entriesQuery = useUserPointEntries(userId);
  return (
    <Column>
      <SectionHeader title={t('points.history')} />
      <QueryState query={entriesQuery} skeleton={<RowsSkeleton rowCount={3} />}>
        {(entries) =>
          entries.length === 0 ? (
            <Text tone="secondary">{t('points.noEntries')}</Text>
          ) : (
            <RowGroup>
              {entries.map((entry) => (
                <PointEntryRow key={entry.id} entry={entry} />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
      {entriesQuery.hasNextPage && (
        <Button
          variant="ghost"
          label={t('points.showMore')}
          isLoading={entriesQuery.isFetchingNextPage}
          onPress={entriesQuery.loadNextPage}
        />
      )}
    </Column>
  );
}
