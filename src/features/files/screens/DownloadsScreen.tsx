import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StateView } from '@/components/states/StateView';
import { Notice } from '@/components/ui/Notice';
import { DocumentList } from '../components/DocumentList';
import { formatDownloadSummary } from '../document';
import { useDownloadStore } from '../downloads';
import { useDownloadSyncRefresh } from '../use-download-sync';

export function DownloadsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const downloads = useDownloadStore((state) => state.documents);
  const downloadSync = useDownloadSyncRefresh();
  return (
    <Screen header={<Header title={t('files.downloads')} />}>
      <ScrollContent queries={[downloadSync]}>
        {downloads.length > 0 ? (
          <>
            <Notice icon="phone-portrait-outline" message={formatDownloadSummary(downloads)} />
            <DocumentList documents={downloads} />
          </>
        ) : (
          <StateView
            icon="cloud-download"
            title={t('files.noDownloadsTitle')}
            message={t('files.noDownloadsMessage')}
            action={{ label: t('files.browseFiles'), onPress: navigation.goBack }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
