import { useTranslation } from 'react-i18next';
import type { Audience } from '@/api/audience.api';
import { Avatar } from '@/components/media/Avatar';
import { QueryState } from '@/components/states/QueryState';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAudienceMembers } from '../queries';

export function AudienceMembers({ audience }: { audience: Audience }) {
  const { t } = useTranslation();
  const membersQuery = useAudienceMembers(audience);
  return (
    <>
      <QueryState query={membersQuery}>
        {(members) =>
          members.length > 0 && (
            <RowGroup>
              {members.map((member) => (
                <ListRow
                  key={member.id}
                  leading={<Avatar person={member} />}
                  title={member.name}
                  trailing={
                    member.kind === 'partner' && <Chip tone="warning" label={t('common.kinds.partner')} />
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
      {membersQuery.hasNextPage && (
        <Button
          variant="ghost"
          label={t('content.showMorePeople')}
          isLoading={membersQuery.isFetchingNextPage}
          onPress={membersQuery.loadNextPage}
        />
      )}
    </>
  );
}
