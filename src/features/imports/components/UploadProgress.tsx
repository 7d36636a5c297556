import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { PendingRequestCard } from './PendingRequestCard';

export interface UploadProgressProps {
  fileName: string;
  /** 0 to 1. At 1 the server has the whole file and computes its preview. */
  sentFraction: number;
  onCancel: () => void;
}

export function UploadProgress({ fileName, sentFraction, onCancel }: UploadProgressProps) {
  const { t } = useTranslation();
  if (sentFraction >= 1) {
    return <PendingRequestCard title={t('imports.pending.checking')} onCancel={onCancel} />;
  }
  const title = t('imports.pending.uploading');
  return (
    <PendingRequestCard title={title} subtitle={fileName} onCancel={onCancel}>
      <ProgressBar percent={sentFraction * 100} label={title} />
    </PendingRequestCard>
  );
}
