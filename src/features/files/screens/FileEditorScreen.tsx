import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { FormSkeleton } from '@/components/states/Skeleton';
import type { ScreenProps } from '@/lib/screen-types';
import { FileForm } from '../components/FileForm';
import { useEditableFileItem } from '../queries';

function ExistingFileEditor({ fileItemId }: { fileItemId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('common.edit')} query={useEditableFileItem(fileItemId)} skeleton={<FormSkeleton />}>
      {(item) => <FileForm kind={item.kind} item={item} />}
    </QueryScreen>
  );
}

export function FileEditorScreen({ route }: ScreenProps<'FileEditor'>) {
  const params = route.params ?? { kind: 'document' };
  return 'fileItemId' in params ? (
    <ExistingFileEditor fileItemId={params.fileItemId} />
  ) : (
    <FileForm {...params} />
  );
}
