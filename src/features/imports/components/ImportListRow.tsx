import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MemberImport } from '@/api/imports.api';
import { ListRow } from '@/components/ui/ListRow';
import { formatTimeAgo, joinCaption } from '@/lib/format';

const APPEARANCE_BY_STATUS = {
  preview: { icon: 'eye', tone: 'warning' },
  applying: { icon: 'sync', tone: 'accent' },
  completed: { icon: 'checkmark', tone: 'success' },
} as const;

export function ImportListRow({ memberImport }: { memberImport: MemberImport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, fileName, status, uninvitedCount, createdAt } = memberImport;
  return (
    <ListRow
      {...APPEARANCE_BY_STATUS[status]}
      title={fileName}
      subtitle={joinCaption([
        t(`imports.statuses.${status}`),
        uninvitedCount > 0 && t('imports.uninvitedCount', { count: uninvitedCount }),
        formatTimeAgo(createdAt),
      ])}
      onPress={() => navigation.navigate('MemberImport', { importId: id })}
    />
  );
}
