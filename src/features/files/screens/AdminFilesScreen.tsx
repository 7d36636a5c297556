import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileItem } from '@/api/files.api';
import type { Tag } from '@/api/tags.api';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { formatAudience } from '@/features/content/audience';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { useTags } from '@/features/tags/queries';
import { joinCaption } from '@/lib/format';
import { useIsTextLarge } from '@/theme/font-scale';
import { DirectoryFilter } from '../components/DirectoryFilter';
import { formatTypeAndSize, getDocumentType } from '../document';
import { useAdminFileDirectories, useAdminFileItems } from '../queries';

interface AdminFileRowProps {
  item: FileItem;
  tags: Tag[] | undefined;
  isDirectoryShown: boolean;
}

function AdminFileRow({ item, tags, isDirectoryShown }: AdminFileRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGallery = item.kind === 'gallery';
  const { icon, tone } = getDocumentType(item.mimeType);
  const contents = isGallery ? t('files.photoCount', { count: item.fileCount }) : formatTypeAndSize(item);
  return (
    <ListRow
      leading={
        isGallery ? (
          <Thumbnail media={item.media[0]} icon="images" size={40} />
        ) : (
          <IconCircle name={icon} tone={tone} />
        )
      }
      title={item.title}
      subtitle={`${joinCaption([isDirectoryShown && item.directoryName, contents])}\n${formatAudience(item, tags)}`}
      onPress={() => navigation.navigate('FileEditor', { fileItemId: item.id })}
    />
  );
}

export function AdminFilesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [chosenName, setChosenName] = useState<string>();
  const directoriesQuery = useAdminFileDirectories();
  const directories = directoriesQuery.data ?? [];
  // A directory disappears with its last item, and a merge keeps the letter case of the existing name.
  const directoryName = directories.find(
    ({ name }) => name.toLowerCase() === chosenName?.toLowerCase(),
  )?.name;
  const itemsQuery = useAdminFileItems({ directoryName });
  const { data: tags } = useTags();
  const isTextLarge = useIsTextLarge();

  const footer = (
    <Row gap="sm" align="stretch" isStackedForLargeText>
      <Button
        isCompact
        isFlexible={isTextLarge}
        variant="secondary"
        label={t('files.newGallery')}
        onPress={() => navigation.navigate('FileEditor', { kind: 'gallery', directoryName })}
      />
      <Button
        isFlexible
        label={t('files.addDocuments')}
        onPress={() => navigation.navigate('FileEditor', { kind: 'document', directoryName })}
      />
    </Row>
  );

  return (
    <Screen header={<AdminHeader title={t('shell.adminSections.AdminFiles')} />} footer={footer}>
      <PagedList
        isGrouped
        query={itemsQuery}
        otherQueries={[directoriesQuery]}
        header={
          directories.length > 0 && (
            <DirectoryFilter
              directories={directories}
              selectedName={directoryName}
              onSelect={setChosenName}
            />
          )
        }
        getItemType={(item) => item.kind}
        renderItem={(item) => <AdminFileRow item={item} tags={tags} isDirectoryShown={!directoryName} />}
        empty={{ icon: 'folder-open', title: t('files.emptyTitle'), message: t('files.adminEmptyMessage') }}
      />
    </Screen>
  );
}
