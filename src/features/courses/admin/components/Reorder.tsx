import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Row } from '@/components/ui/Stack';
import type { MoveOffset } from '../draft/list-edits';

export interface ReorderHeaderProps {
  title: string;
  isReordering: boolean;
  onChange: (isReordering: boolean) => void;
}

export function ReorderHeader({ title, isReordering, onChange }: ReorderHeaderProps) {
  const { t } = useTranslation();
  const label = t(isReordering ? 'common.done' : 'courseAdmin.reorder');
  return <SectionHeader title={title} action={{ label, onPress: () => onChange(!isReordering) }} />;
}

export interface MoveButtonsProps {
  name: string;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove: (offset: MoveOffset) => void;
}

export function MoveButtons({ name, canMoveUp, canMoveDown, onMove }: MoveButtonsProps) {
  const { t } = useTranslation();

  function moveItem(offset: MoveOffset) {
    onMove(offset);
    AccessibilityInfo.announceForAccessibility(
      t(offset === -1 ? 'courseAdmin.movedUp' : 'courseAdmin.movedDown'),
    );
  }

  return (
    <Row gap="none">
      <IconButton
        icon="arrow-up"
        tone="accent"
        label={t('courseAdmin.moveUp', { name })}
        isDisabled={!canMoveUp}
        onPress={() => moveItem(-1)}
      />
      <IconButton
        icon="arrow-down"
        tone="accent"
        label={t('courseAdmin.moveDown', { name })}
        isDisabled={!canMoveDown}
        onPress={() => moveItem(1)}
      />
    </Row>
  );
}
