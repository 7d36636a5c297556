import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { formatDay, joinCaption } from '@/lib/format';
import { useColors } from '@/theme/theme';
import { formatTypeAndSize, getDocumentType, type Document } from '../document';
import { useDocument } from '../use-document';

export interface DocumentRowProps {
  document: Document;
  /** Shown in place of `document.title`. */
  highlightedTitle?: ReactNode;
}

export function DocumentRow({ document, highlightedTitle }: DocumentRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isOpening, isDownloaded, downloadPercent, ...actions } = useDocument(document);
  const { icon, tone } = getDocumentType(document.mimeType);
  const { title } = document;

  function describeState(): { subtitle: string; button: IconButtonProps } {
    if (downloadPercent !== undefined) {
      return {
        subtitle: t('files.downloading', { percent: downloadPercent }),
        button: {
          icon: 'close-circle-outline',
          label: t('files.cancelDownload', { title }),
          onPress: actions.cancelDownload,
        },
      };
    }
    if (isDownloaded) {
      return {
        subtitle: joinCaption([formatTypeAndSize(document), t('files.availableOffline')]),
        button: {
          icon: 'checkmark-circle',
          tone: 'success',
          label: t('files.removeDownload', { title }),
          onPress: actions.confirmRemoval,
        },
      };
    }
    return {
      subtitle: joinCaption([formatTypeAndSize(document), formatDay(document.uploadedAt)]),
      button: {
        icon: 'cloud-download-outline',
        label: t('files.download', { title }),
        onPress: actions.startDownload,
      },
    };
  }

  const { subtitle, button } = describeState();
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={highlightedTitle ?? title}
      subtitle={subtitle}
      trailing={isOpening && <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />}
      action={<IconButton tone="muted" {...button} />}
      onPress={actions.openInViewer}
    />
  );
}
