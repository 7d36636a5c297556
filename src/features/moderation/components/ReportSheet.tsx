import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportReason } from '@/api/moderation.api';
import type { Comment } from '@/api/posts.api';
import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useReportComment } from '../queries';
import { CommentQuote } from './CommentQuote';

const REASONS: ReportReason[] = ['harassment', 'inappropriate', 'confidential', 'spam', 'other'];

export interface ReportSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  comment: Comment;
}

export function ReportSheet({ comment, isOpen, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason>();
  const [shouldBlock, setShouldBlock] = useState(false);
  const reportComment = useReportComment(comment);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('moderation.report.action')}
      footer={
        <Button
          label={t('moderation.report.send')}
          isDisabled={!reason}
          isLoading={reportComment.isPending}
          onPress={() =>
            reason && reportComment.submitRequest({ reason, shouldBlock }, { onSuccess: onClose })
          }
        />
      }
    >
      <Column gap="sm">
        <Text tone="secondary">{t('moderation.report.hint')}</Text>
        <CommentQuote text={comment.text} maxLineCount={2} />
      </Column>
      <Column role="radiogroup" aria-label={t('moderation.report.question')} gap="sm">
        <Text variant="label">{t('moderation.report.question')}</Text>
        {REASONS.map((option) => (
          <OptionRow
            key={option}
            label={t(`moderation.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Column>
      <RowGroup>
        <SwitchRow
          title={t('moderation.report.alsoBlock', { name: comment.author.name })}
          subtitle={t('moderation.report.alsoBlockHint')}
          value={shouldBlock}
          onChange={setShouldBlock}
        />
      </RowGroup>
    </Sheet>
  );
}
