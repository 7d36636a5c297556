import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { FileItem } from '@/api/files.api';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/lib/screen-types';
import { DocumentRow } from '../components/DocumentRow';
import { GalleryCard, GalleryRow } from '../components/GalleryCard';
import { buildDocument } from '../document';
import { useFileItems } from '../queries';
import { useDownloadSyncRefresh } from '../use-download-sync';

/** The items of one directory, or all items of one kind. */
export function FileItemsScreen({ route }: ScreenProps<'FileItems'>) {
  const { directoryName, kind } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemsQuery = useFileItems({ directoryName, kind });
  const downloadSync = useDownloadSyncRefresh();
  const hasOnlyGalleries = itemsQuery.data?.every((item) => item.kind === 'gallery');

  function renderItem(item: FileItem) {
    if (item.kind === 'document') {
      return <DocumentRow document={buildDocument(item)} />;
    }
    return hasOnlyGalleries ? <GalleryCard gallery={item} /> : <GalleryRow gallery={item} />;
  }

  return (
    <Screen
      header={
        <Header title={directoryName ?? t(kind === 'gallery' ? 'files.galleries' : 'files.documents')} />
      }
    >
      <PagedList
        query={itemsQuery}
        otherQueries={[downloadSync]}
        isGrouped={!hasOnlyGalleries}
        getItemType={(item) => item.kind}
        renderItem={renderItem}
        empty={{
          icon: 'folder-open',
          title: t('files.emptyListTitle'),
          message: t('files.emptyListMessage'),
          action: { label: t('states.goBack'), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
