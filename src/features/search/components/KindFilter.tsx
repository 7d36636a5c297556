import { useTranslation } from 'react-i18next';
import type { SearchKind } from '@/api/search.api';
import { FilterChips } from '@/components/ui/FilterChips';

const KINDS: SearchKind[] = ['post', 'poll', 'course', 'event', 'file_item'];

export interface KindFilterProps {
  /** Undefined stands for every kind. */
  kind?: SearchKind;
  onChangeKind: (kind: SearchKind | undefined) => void;
}

export function KindFilter({ kind, onChangeKind }: KindFilterProps) {
  const { t } = useTranslation();
  return (
    <FilterChips
      label={t('search.kindFilter')}
      unfilteredLabel={t('search.all')}
      options={KINDS.map((value) => ({ value, label: t(`search.kinds.${value}`) }))}
      value={kind}
      onChange={onChangeKind}
    />
  );
}
