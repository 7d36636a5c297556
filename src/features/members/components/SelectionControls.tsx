import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MembersQuery } from '@/api/members.api';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { spacing } from '@/theme/tokens';
import type { MemberSelection } from '../use-member-selection';

export interface SelectionControlsProps {
  selection: MemberSelection;
  /** "Select all" takes every member who matches it, including those on pages that are not loaded. */
  filterQuery: MembersQuery;
}

export function SelectionControls({ selection, filterQuery }: SelectionControlsProps) {
  const { t } = useTranslation();
  const { selectedIds, selectNone } = selection;
  return (
    <Row gap="none" justify="flex-end" isWrapping style={styles.controls}>
      {selectedIds?.size ? (
        <Button isCompact variant="ghost" label={t('members.bulk.selectNone')} onPress={selectNone} />
      ) : null}
      {selectedIds ? (
        <Button
          isCompact
          variant="ghost"
          icon="checkmark-done"
          label={t('members.bulk.selectAll')}
          isLoading={selection.isLoadingIds}
          onPress={() => selection.selectMatches(filterQuery)}
        />
      ) : (
        <Button
          isCompact
          variant="ghost"
          icon="checkmark-circle-outline"
          label={t('members.bulk.start')}
          onPress={selectNone}
        />
      )}
    </Row>
  );
}

// The buttons' touch targets already hold the space between the filters and the list.
const styles = StyleSheet.create({ controls: { marginVertical: -spacing.md } });
