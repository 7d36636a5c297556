import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';

export interface SheetButtonsProps extends Pick<ButtonProps, 'label' | 'variant' | 'isLoading' | 'onPress'> {
  onCancel: () => void;
  cancelLabel?: string;
}

/** "Cancel" beside a sheet's main action. A request that has been sent cannot be cancelled. */
export function SheetButtons({ onCancel, cancelLabel, ...actionProps }: SheetButtonsProps) {
  const { t } = useTranslation();
  return (
    <Row align="stretch" isStackedForLargeText>
      <Button
        isFlexible
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        isDisabled={actionProps.isLoading}
        onPress={onCancel}
      />
      <Button isFlexible {...actionProps} />
    </Row>
  );
}
