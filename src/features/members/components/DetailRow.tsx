import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export interface DetailRowProps {
  icon: IconName;
  label: string;
  value: string | null;
}

/** A labelled value inside a card. A long press selects it for copying. */
export function DetailRow({ icon, label, value }: DetailRowProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <Icon name={icon} tone="accent" />
      <Column gap="none" isFlexible>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text selectable tone={value ? 'text' : 'muted'}>
          {value ?? t('members.notAdded')}
        </Text>
      </Column>
    </Row>
  );
}
