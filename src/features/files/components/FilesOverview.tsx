import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FileDirectory, RecentFileItems } from '@/api/files.api';
import { StateView } from '@/components/states/StateView';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Row } from '@/components/ui/Stack';
import { useCurrentUser } from '@/stores/current-user';
import { useIsTextLarge } from '@/theme/font-scale';
import { buildDocument, formatDownloadSummary } from '../document';
import { useDownloadStore } from '../downloads';
import { DirectoryCard } from './DirectoryCard';
import { DocumentList } from './DocumentList';
import { GalleryCard } from './GalleryCard';

const SHOWN_DIRECTORY_COUNT = 4;

export interface FilesOverviewProps extends RecentFileItems {
  directories: FileDirectory[];
}

function Heading({ title, onSeeAll }: { title: string; onSeeAll?: () => void }) {
  const { t } = useTranslation();
  const accessibilityLabel = t('files.seeAllOf', { section: title });
  return (
    <SectionHeader
      title={title}
      action={onSeeAll && { label: t('files.seeAll'), accessibilityLabel, onPress: onSeeAll }}
    />
  );
}

export function FilesOverview({ directories, documents, galleries }: FilesOverviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const downloads = useDownloadStore((state) => state.documents);
  const isTextLarge = useIsTextLarge();
  const isAdmin = useCurrentUser().role !== 'member';
  if (directories.length === 0) {
    const addAction = { label: t('files.addDocuments'), onPress: () => navigation.navigate('FileEditor') };
    return (
      <StateView
        icon="folder-open"
        title={t('files.emptyTitle')}
        message={t('files.emptyMessage')}
        action={isAdmin ? addAction : undefined}
      />
    );
  }

  return (
    <>
      {directories.length > SHOWN_DIRECTORY_COUNT && (
        <Heading title={t('files.directories')} onSeeAll={() => navigation.navigate('FileDirectories')} />
      )}
      <Row align="stretch" isWrapping>
        {directories.slice(0, SHOWN_DIRECTORY_COUNT).map((directory, index) => (
          <View key={directory.name} style={isTextLarge ? styles.wideDirectory : styles.directory}>
            <DirectoryCard directory={directory} index={index} />
          </View>
        ))}
      </Row>
      {documents.length > 0 && (
        <>
          <Heading
            title={t('files.recentlyAdded')}
            onSeeAll={() => navigation.navigate('FileItems', { kind: 'document' })}
          />
          <DocumentList documents={documents.map(buildDocument)} />
        </>
      )}
      {downloads.length > 0 && (
        <RowGroup>
          <ListRow
            icon="cloud-done"
            tone="success"
            title={t('files.downloads')}
            subtitle={formatDownloadSummary(downloads)}
            onPress={() => navigation.navigate('Downloads')}
          />
        </RowGroup>
      )}
      {galleries.length > 0 && (
        <Heading
          title={t('files.galleries')}
          onSeeAll={() => navigation.navigate('FileItems', { kind: 'gallery' })}
        />
      )}
      {galleries.map((gallery) => (
        <GalleryCard key={gallery.id} gallery={gallery} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  directory: { flexGrow: 1, flexBasis: '40%' },
  wideDirectory: { width: '100%' },
});
