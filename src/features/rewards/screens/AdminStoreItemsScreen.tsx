import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AdminStoreItem } from '@/api/rewards.api';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { joinCaption } from '@/lib/format';
import { useAdminStoreItems } from '../queries';

function StoreItemRow({ item }: { item: AdminStoreItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderStatus() {
    if (!item.active) {
      return <Chip icon="eye-off" label={t('rewards.editor.hidden')} />;
    }
    return item.stock === 0 ? <Chip tone="warning" label={t('rewards.outOfStock')} /> : undefined;
  }

  return (
    <ListRow
      leading={<Thumbnail media={item.image} icon="gift" />}
      title={item.name}
      subtitle={joinCaption([
        t('common.pointCount', { count: item.cost }),
        item.stock > 0 && t('rewards.editor.inStock', { count: item.stock }),
        item.isEmployeesOnly && t('content.employeesOnly'),
      ])}
      trailing={renderStatus()}
      onPress={() => navigation.navigate('StoreItemEditor', { itemId: item.id })}
    />
  );
}

export function AdminStoreItemsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemsQuery = useAdminStoreItems();
  return (
    <Screen
      header={<AdminHeader title={t('shell.adminSections.AdminStoreItems')} />}
      footer={
        <Button
          icon="add"
          label={t('rewards.editor.newItem')}
          onPress={() => navigation.navigate('StoreItemEditor')}
        />
      }
    >
      <PagedList
        isGrouped
        query={itemsQuery}
        renderItem={(item) => <StoreItemRow item={item} />}
        empty={{
          icon: 'gift',
          title: t('rewards.editor.emptyTitle'),
          message: t('rewards.editor.emptyMessage'),
        }}
      />
    </Screen>
  );
}
