import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';

export interface SheetButtonsProps extends Pick<ButtonProps, 'label' | 'variant' | 'isLoading' | 'onPress'> {
  onCancel: () => void;
}

/** "Cancel" beside a sheet's main action. A request that has been sent cannot be cancelled. */
export function SheetButtons({ onCancel, ...actionProps }: SheetButtonsProps) {
  const { t } = useTranslation();
  return (
    <Row align="stretch" isStackedForLargeText>
      <Button
        isFlexible
        variant="secondary"
        label={t('common.cancel')}
        isDisabled={actionProps.isLoading}
        onPress={onCancel}
      />
      <Button isFlexible {...actionProps} />
    </Row>
  );
}
