import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { FormSkeleton } from '@/components/states/Skeleton';
import type { ScreenProps } from '@/lib/screen-types';
import { StoreItemForm } from '../components/StoreItemForm';
import { useAdminStoreItem } from '../queries';

function SavedItemEditor({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('rewards.editor.editItem')}
      query={useAdminStoreItem(itemId)}
      skeleton={<FormSkeleton />}
    >
      {(item) => <StoreItemForm item={item} />}
    </QueryScreen>
  );
}

export function StoreItemEditorScreen({ route }: ScreenProps<'StoreItemEditor'>) {
  return route.params ? <SavedItemEditor itemId={route.params.itemId} /> : <StoreItemForm />;
}
