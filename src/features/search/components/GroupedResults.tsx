import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SearchGroup } from '@/api/search.api';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryState } from '@/components/states/QueryState';
import { RowsSkeleton } from '@/components/states/Skeleton';
import { StateView } from '@/components/states/StateView';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { useSearchGroups } from '../queries';
import { KindFilter, type KindFilterProps } from './KindFilter';
import { ResultRow } from './ResultRow';

export interface GroupedResultsProps extends Pick<KindFilterProps, 'onChangeKind'> {
  text: string;
}

export function GroupedResults({ text, onChangeKind }: GroupedResultsProps) {
  const { t } = useTranslation();
  const query = useSearchGroups(text);

  function renderGroup({ kind, items, hasMore }: SearchGroup) {
    const title = t(`search.kinds.${kind}`);
    const action = {
      label: t('search.seeAll'),
      accessibilityLabel: t('search.seeAllOfKind', { kind: title }),
      onPress: () => onChangeKind(kind),
    };
    return (
      <Column
        key={kind}
        gap="sm"
        aria-busy={query.isPlaceholderData}
        style={query.isPlaceholderData && styles.outdated}
      >
        <SectionHeader title={title} action={hasMore ? action : undefined} />
        <RowGroup>
          {items.map((result) => (
            <ResultRow key={result.id} result={result} />
          ))}
        </RowGroup>
      </Column>
    );
  }

  function renderEmptyState() {
    // The previous text's empty result says nothing about this text.
    return query.isPlaceholderData ? (
      <RowsSkeleton />
    ) : (
      <View>
        <StateView
          icon="search"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage', { text })}
        />
      </View>
    );
  }

  return (
    <ScrollContent queries={[query]}>
      <KindFilter onChangeKind={onChangeKind} />
      <QueryState query={query}>
        {({ groups }) => (groups.length > 0 ? groups.map(renderGroup) : renderEmptyState())}
      </QueryState>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ outdated: { opacity: 0.6 } });
