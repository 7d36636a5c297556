import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { describeRefusal } from '../descriptions';
import type { ImportUpload } from '../use-import-upload';

/** The upload's progress, or why the file was refused. */
export function UploadStatus({ upload }: { upload: ImportUpload }) {
  const { t } = useTranslation();
  const { fileName, fraction, isPending, error, cancelUpload } = upload;
  if (!isPending && !error) {
    return null;
  }

  const progressText = t(fraction < 1 ? 'imports.uploading' : 'imports.checking');
  return (
    <Card>
      <Row>
        <IconCircle name={error ? 'alert-circle' : 'document-text'} tone={error ? 'danger' : 'accent'} />
        <Column gap="none" isFlexible>
          <Text variant="label" numberOfLines={1}>
            {fileName}
          </Text>
          <Text variant="caption" tone={error ? 'danger' : 'muted'}>
            {error ? t('imports.notImported') : progressText}
          </Text>
        </Column>
        {isPending && <IconButton icon="close" label={t('common.cancel')} onPress={cancelUpload} />}
      </Row>
      {error ? (
        <Text role="alert" tone="secondary">
          {describeRefusal(error)}
        </Text>
      ) : (
        <ProgressBar percent={fraction * 100} label={progressText} />
      )}
    </Card>
  );
}
