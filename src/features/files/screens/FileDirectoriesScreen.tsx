import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { useIsTextLarge } from '@/theme/font-scale';
import { DirectoriesSkeleton } from '../components/DirectoriesSkeleton';
import { DirectoryCard } from '../components/DirectoryCard';
import { useFileDirectories } from '../queries';

export function FileDirectoriesScreen() {
  const { t } = useTranslation();
  const directoriesQuery = useFileDirectories();
  const isTextLarge = useIsTextLarge();
  return (
    <Screen header={<Header title={t('files.directories')} />}>
      <PagedList
        query={directoriesQuery}
        columnCount={isTextLarge ? 1 : 2}
        skeleton={<DirectoriesSkeleton />}
        renderItem={(directory, index) => <DirectoryCard directory={directory} index={index} />}
        empty={{ icon: 'folder-open', title: t('files.emptyTitle'), message: t('files.emptyMessage') }}
      />
    </Screen>
  );
}
