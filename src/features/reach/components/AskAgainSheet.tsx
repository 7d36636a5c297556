import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

export interface AskAgainSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  onSave: (shouldAskAgain: boolean) => void;
}

/** Shown when the content of a published must-read post has changed. Dismissing it saves nothing. */
export function AskAgainSheet({ isOpen, onClose, onSave }: AskAgainSheetProps) {
  const { t } = useTranslation();

  function chooseOption(shouldAskAgain: boolean) {
    onClose();
    onSave(shouldAskAgain);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('reach.editor.askAgainTitle')}>
      <RowGroup>
        <ListRow
          icon="refresh"
          tone="warning"
          title={t('reach.editor.askAgain')}
          subtitle={t('reach.editor.askAgainHint')}
          trailing={null}
          onPress={() => chooseOption(true)}
        />
        <ListRow
          icon="checkmark-done"
          title={t('reach.editor.keepConfirmations')}
          subtitle={t('reach.editor.keepConfirmationsHint')}
          trailing={null}
          onPress={() => chooseOption(false)}
        />
      </RowGroup>
    </Sheet>
  );
}
