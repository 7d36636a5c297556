import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FileItem } from '@/api/files.api';
import { LIMITS } from '@/api/limits';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { AddTile } from '@/features/media/components/AddTile';
import type { Upload, Uploads } from '@/features/media/use-uploads';
import { formatDay, formatFileSize, joinCaption } from '@/lib/format';
import type { LocalFile } from '@/services/file-transfer';
import { spacing } from '@/theme/tokens';
import { formatTypeAndSize, getDocumentType } from '../document';

export interface DocumentUploadsProps {
  uploads: Uploads;
  /** The document that an upload replaces. */
  item?: FileItem;
  error?: string;
  onPick: () => void;
}

function UploadRow({ upload, file, uploads }: { upload: Upload; file: LocalFile; uploads: Uploads }) {
  const { t } = useTranslation();
  const name = file.fileName;
  const isFailed = upload.status === 'failed';
  const { icon, tone } = getDocumentType(file.mimeType);
  const statusText =
    upload.status === 'uploading'
      ? t('files.uploading', { percent: upload.percent })
      : t(isFailed ? 'files.uploadFailed' : 'files.uploaded');

  const buttons = (
    <Row gap="none">
      {isFailed && (
        <IconButton
          icon="refresh"
          tone="accent"
          label={t('media.retryUpload', { name })}
          onPress={() => uploads.retryItem(upload)}
        />
      )}
      <IconButton
        icon="close-circle-outline"
        tone="muted"
        label={t(upload.status === 'uploading' ? 'media.cancelUpload' : 'media.removeItem', { name })}
        onPress={() => uploads.removeItem(upload.key)}
      />
    </Row>
  );

  return (
    <View>
      <ListRow
        icon={isFailed ? 'alert-circle' : icon}
        tone={isFailed ? 'danger' : tone}
        title={name}
        subtitle={joinCaption([formatFileSize(file.sizeBytes), statusText])}
        action={buttons}
      />
      {upload.status === 'uploading' && (
        <View style={styles.progress}>
          <ProgressBar percent={upload.percent} label={name} />
        </View>
      )}
    </View>
  );
}

export function DocumentUploads({ uploads, item, error, onPick }: DocumentUploadsProps) {
  const { t } = useTranslation();
  const hasUploads = uploads.items.length > 0;
  const sizeLimits = t('files.sizeLimits', {
    fileLimit: formatFileSize(LIMITS.fileBytes),
    videoLimit: formatFileSize(LIMITS.videoBytes),
  });

  return (
    <FieldFrame hint={item && hasUploads ? t('files.replacementHint') : sizeLimits} error={error}>
      <Column>
        {hasUploads && (
          <RowGroup>
            {uploads.items.map(
              (upload) =>
                upload.file && (
                  <UploadRow key={upload.key} upload={upload} file={upload.file} uploads={uploads} />
                ),
            )}
          </RowGroup>
        )}
        {item && !hasUploads && (
          <RowGroup>
            <ListRow
              {...getDocumentType(item.mimeType)}
              title={item.fileName}
              subtitle={joinCaption([formatTypeAndSize(item), formatDay(item.uploadedAt)])}
            />
          </RowGroup>
        )}
        <AddTile
          icon={item ? 'swap-horizontal' : 'cloud-upload-outline'}
          label={t(item ? 'files.replaceFile' : 'files.chooseFiles')}
          onPress={onPick}
          style={item || hasUploads ? styles.compactTile : styles.tile}
        />
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  tile: { minHeight: 120 },
  compactTile: { flexDirection: 'row', gap: spacing.sm, minHeight: 52 },
});
