import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/theme/colors';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

export interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** A false entry is left out, so an action can be conditional. */
  actions: (SheetAction | false)[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  function runAction(action: SheetAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                icon={action.icon}
                tone={action.tone}
                title={action.label}
                trailing={null}
                onPress={() => runAction(action)}
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
}

/** A "more" button with its action sheet. */
export function ActionMenu({
  label,
  ...sheetProps
}: Pick<ActionSheetProps, 'title' | 'actions'> & { label?: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        tone="muted"
        label={label ?? t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
