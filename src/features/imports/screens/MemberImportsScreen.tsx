import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { RowsSkeleton } from '@/components/states/Skeleton';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ImportIntroduction } from '../components/ImportIntroduction';
import { ImportListRow } from '../components/ImportListRow';
import { UploadProgress } from '../components/UploadProgress';
import { useImports } from '../queries';
import { useImportUpload } from '../use-import-upload';

export function MemberImportsScreen() {
  const { t } = useTranslation();
  const importsQuery = useImports();
  const { fileName, sentFraction, pickFile, cancelUpload } = useImportUpload();

  return (
    <Screen
      header={<Header title={t('imports.title')} />}
      footer={
        fileName ? (
          <UploadProgress fileName={fileName} sentFraction={sentFraction} onCancel={cancelUpload} />
        ) : (
          <Button icon="cloud-upload" label={t('imports.chooseFile')} onPress={pickFile} />
        )
      }
    >
      <PagedList
        isGrouped
        query={importsQuery}
        header={
          <>
            <ImportIntroduction />
            <SectionHeader title={t('imports.history')} />
          </>
        }
        renderItem={(memberImport) => <ImportListRow memberImport={memberImport} />}
        skeleton={<RowsSkeleton rowCount={3} />}
        empty={
          <RowGroup>
            <ListRow
              icon="file-tray"
              tone="muted"
              title={t('imports.noHistory')}
              subtitle={t('imports.noHistoryHint')}
            />
          </RowGroup>
        }
      />
    </Screen>
  );
}
