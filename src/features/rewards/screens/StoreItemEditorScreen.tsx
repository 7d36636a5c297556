import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { CardsSkeleton } from '@/components/states/Skeleton';
import type { ScreenProps } from '@/lib/screen-types';
import { StoreItemForm } from '../components/StoreItemForm';
import { useAdminStoreItem } from '../queries';

function SavedItemEditor({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('rewards.editor.editItem')}
      query={useAdminStoreItem(itemId)}
      skeleton={<CardsSkeleton cardCount={1} />}
    >
      {(item) => <StoreItemForm item={item} />}
    </QueryScreen>
  );
}

export function StoreItemEditorScreen({ route }: ScreenProps<'StoreItemEditor'>) {
  return route.params ? <SavedItemEditor itemId={route.params.itemId} /> : <StoreItemForm />;
}
