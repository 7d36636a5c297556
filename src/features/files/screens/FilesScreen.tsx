import { useTranslation } from 'react-i18next';
import { isConnectionError } from '@/api/api-error';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryState } from '@/components/states/QueryState';
import { RowsSkeleton } from '@/components/states/Skeleton';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TabHeader } from '@/features/shell/components/MainHeader';
import { DirectoriesSkeleton } from '../components/DirectoriesSkeleton';
import { DocumentList } from '../components/DocumentList';
import { FilesOverview } from '../components/FilesOverview';
import { useDownloadStore } from '../downloads';
import { useFileDirectories, useRecentFileItems } from '../queries';
import { useDownloadSyncRefresh } from '../use-download-sync';

const SKELETON = (
  <>
    <DirectoriesSkeleton />
    <RowsSkeleton rowCount={3} />
  </>
);

export function FilesScreen() {
  const { t } = useTranslation();
  const directoriesQuery = useFileDirectories();
  const recentQuery = useRecentFileItems();
  const downloadSync = useDownloadSyncRefresh();
  const downloads = useDownloadStore((state) => state.documents);

  const overviewQuery = {
    data: directoriesQuery.data &&
      recentQuery.data && { directories: directoriesQuery.data, ...recentQuery.data },
    error: recentQuery.error ?? directoriesQuery.error,
    dataUpdatedAt: recentQuery.dataUpdatedAt,
    refetch: () => Promise.all([directoriesQuery.refetch(), recentQuery.refetch()]),
  };
  // Downloads need no server, so they are listed for as long as the overview is missing.
  const areDownloadsListed = !overviewQuery.data && downloads.length > 0;

  return (
    <Screen header={<TabHeader title={t('shell.tabs.Files')} />}>
      <ScrollContent queries={[directoriesQuery, recentQuery, downloadSync]}>
        {areDownloadsListed && isConnectionError(overviewQuery.error) ? (
          <Notice tone="warning" icon="cloud-offline" message={t('files.offlineNotice')} />
        ) : (
          <QueryState query={overviewQuery} skeleton={SKELETON}>
            {(overview) => <FilesOverview {...overview} />}
          </QueryState>
        )}
        {areDownloadsListed && (
          <>
            <SectionHeader title={t('files.downloads')} />
            <DocumentList documents={downloads} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
