import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/forms/SearchField';
import { Avatar } from '@/components/media/Avatar';
import { QueryState } from '@/components/states/QueryState';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useMembers } from '@/features/members/queries';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import type { AuditFilters } from '../audit-filters';

const RESULT_COUNT = 5;

export interface PersonSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  onChange: (person: AuditFilters['person']) => void;
}

function PersonSearch({ onChange }: Pick<PersonSheetProps, 'onChange'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const membersQuery = useMembers({ search: useDebouncedValue(searchText), limit: RESULT_COUNT });
  return (
    <>
      <Text tone="secondary">{t('audit.person.hint')}</Text>
      <SearchField label={t('audit.person.search')} value={searchText} onChangeText={setSearchText} />
      <QueryState query={membersQuery}>
        {(members) =>
          members.length === 0 ? (
            <Text tone="muted" isCentered>
              {t('audit.person.noMatch')}
            </Text>
          ) : (
            <RowGroup>
              {members.map((member) => (
                <ListRow
                  key={member.id}
                  leading={<Avatar person={member} />}
                  title={member.name}
                  subtitle={member.email}
                  trailing={null}
                  onPress={() => onChange(member)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
    </>
  );
}

export function PersonSheet({ isOpen, onClose, onChange }: PersonSheetProps) {
  const { t } = useTranslation();

  function choosePerson(person: AuditFilters['person']) {
    onChange(person);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('audit.person.title')}
      footer={
        <Button variant="secondary" label={t('audit.person.any')} onPress={() => choosePerson(undefined)} />
      }
    >
      <PersonSearch onChange={choosePerson} />
    </Sheet>
  );
}
