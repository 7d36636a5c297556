import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import type { CourseDraft } from '../draft/draft';
import { mergeDraft } from '../draft/merge';
import type { CourseConflict } from '../use-course-conflict';

export interface ConflictNoticeProps {
  conflict: CourseConflict;
  onReview: () => void;
}

export function ConflictNotice({ conflict: { latestCourse }, onReview }: ConflictNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="alert-circle"
      message={
        latestCourse
          ? t('courseAdmin.conflict.newerNotice', { name: latestCourse.editorName })
          : t('courseAdmin.conflict.deletedNotice')
      }
      trailing={
        <Button
          isCompact
          variant="ghost"
          label={t('courseAdmin.conflict.review')}
          onPress={onReview}
          style={styles.reviewButton}
        />
      }
    />
  );
}

interface ConflictOptionsProps {
  conflict: CourseConflict;
  draft: CourseDraft;
  onMerge: (mergedDraft: CourseDraft) => void;
  onSaveCopy: () => void;
  onDiscard: () => void;
}

function ConflictOptions({ conflict, draft, onMerge, onSaveCopy, onDiscard }: ConflictOptionsProps) {
  const { t } = useTranslation();
  const mergedDraft = conflict.latestCourse && mergeDraft(draft, conflict.latestCourse);
  const newerMessageKey = mergedDraft ? 'mergeableMessage' : 'overlapMessage';
  return (
    <>
      <Text tone="secondary">
        {t(`courseAdmin.conflict.${conflict.latestCourse ? newerMessageKey : 'deletedMessage'}`)}
      </Text>
      <RowGroup>
        {mergedDraft && (
          <ListRow
            icon="git-merge"
            tone="success"
            title={t('courseAdmin.conflict.merge')}
            subtitle={t('courseAdmin.conflict.mergeHint')}
            onPress={() => onMerge(mergedDraft)}
          />
        )}
        <ListRow
          icon="copy"
          title={t('courseAdmin.conflict.copy')}
          subtitle={t('courseAdmin.conflict.copyHint')}
          onPress={onSaveCopy}
        />
        <ListRow icon="trash" tone="danger" title={t('courseAdmin.conflict.discard')} onPress={onDiscard} />
      </RowGroup>
    </>
  );
}

export type ConflictSheetProps = ConflictOptionsProps & Pick<SheetProps, 'isOpen' | 'onClose'>;

export function ConflictSheet({ isOpen, onClose, ...optionsProps }: ConflictSheetProps) {
  const { t } = useTranslation();
  const { latestCourse } = optionsProps.conflict;
  const title = latestCourse
    ? t('courseAdmin.conflict.newerTitle', { name: latestCourse.editorName })
    : t('courseAdmin.conflict.deletedNotice');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <ConflictOptions {...optionsProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reviewButton: { marginVertical: -spacing.sm, marginRight: -spacing.lg },
});
