import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';

export interface AskAgainSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSave: (shouldAskAgain: boolean) => void;
}

/** Shown when the content of a published must-read post has changed. Dismissing it saves nothing. */
export function AskAgainSheet({ onSave, ...sheetProps }: AskAgainSheetProps) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={t('reach.editor.askAgainTitle')}
      actions={[
        { icon: 'refresh', tone: 'warning', label: t('reach.editor.askAgain'), onPress: () => onSave(true) },
        { icon: 'checkmark-done', label: t('reach.editor.keepConfirmations'), onPress: () => onSave(false) },
      ]}
      {...sheetProps}
    />
  );
}
