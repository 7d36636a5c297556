import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { TagSelector } from '@/features/tags/components/TagSelector';
import { KINDS, ROLES, type MemberFilters } from '../member-filters';
import { ChoiceField } from './ChoiceField';

export interface MemberFilterSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  filters: MemberFilters;
  onChange: (changes: Partial<MemberFilters>) => void;
}

export function MemberFilterSheet({ isOpen, onClose, filters, onChange }: MemberFilterSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('members.list.filters')}
      footer={
        <Row align="stretch">
          <Button
            isFlexible
            variant="secondary"
            label={t('members.list.clearFilters')}
            onPress={() => onChange({ role: undefined, kind: undefined, tagId: undefined })}
          />
          <Button isFlexible label={t('common.done')} onPress={onClose} />
        </Row>
      }
    >
      <ChoiceField
        label={t('members.account.role')}
        options={[undefined, ...ROLES]}
        getOptionLabel={(role) => t(role ? `common.roles.${role}` : 'members.list.any')}
        value={filters.role}
        onChange={(role) => onChange({ role })}
      />
      <ChoiceField
        label={t('members.account.kind')}
        options={[undefined, ...KINDS]}
        getOptionLabel={(kind) => t(kind ? `common.kinds.${kind}` : 'members.list.any')}
        value={filters.kind}
        onChange={(kind) => onChange({ kind })}
      />
      <Divider />
      <TagSelector
        tagIds={filters.tagId ? [filters.tagId] : []}
        onChange={(tagIds) => onChange({ tagId: tagIds.at(-1) })}
      />
    </Sheet>
  );
}
