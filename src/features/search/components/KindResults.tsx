import { useTranslation } from 'react-i18next';
import type { SearchKind } from '@/api/search.api';
import { PagedList } from '@/components/layout/PagedList';
import { useSearchResults } from '../queries';
import { KindFilter, type KindFilterProps } from './KindFilter';
import { ResultRow } from './ResultRow';

export interface KindResultsProps extends KindFilterProps {
  text: string;
  kind: SearchKind;
}

export function KindResults({ text, kind, onChangeKind }: KindResultsProps) {
  const { t } = useTranslation();
  return (
    <PagedList
      isGrouped
      isKeyboardAware
      query={useSearchResults(text, kind)}
      header={<KindFilter kind={kind} onChangeKind={onChangeKind} />}
      renderItem={(result) => <ResultRow key={result.id} result={result} />}
      empty={{
        icon: 'search',
        title: t('search.emptyTitle'),
        message: t('search.emptyKindMessage', { text, kind: t(`search.kinds.${kind}`) }),
        action: { label: t('search.searchEverything'), onPress: () => onChangeKind(undefined) },
      }}
    />
  );
}
