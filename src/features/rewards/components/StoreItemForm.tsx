import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import type { AdminStoreItem } from '@/api/rewards.api';
import { FormTextField } from '@/components/forms/FormTextField';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { PictureField } from '@/features/media/components/PictureField';
import { useStoreItemEditor } from '../use-store-item-editor';

export function StoreItemForm({ item }: { item?: AdminStoreItem }) {
  const { t } = useTranslation();
  const { control, uploads, isSaving, isDeleting, save, confirmDeletion } = useStoreItemEditor(item);

  return (
    <Screen
      header={<Header title={t(item ? 'rewards.editor.editItem' : 'rewards.editor.newItem')} />}
      footer={
        <Button
          label={t(item ? 'common.saveChanges' : 'rewards.editor.create')}
          isLoading={isSaving}
          onPress={save}
        />
      }
    >
      <ScrollContent gap="lg">
        <PictureField addLabel={t('media.addPicture')} uploads={uploads} />
        <FormTextField
          control={control}
          name="name"
          label={t('rewards.editor.name')}
          placeholder={t('rewards.editor.namePlaceholder')}
          characterLimit={LIMITS.titleLength}
        />
        <Row gap="lg" align="flex-start" isStackedForLargeText>
          <Column isFlexible>
            <FormTextField
              control={control}
              name="cost"
              label={t('rewards.editor.cost')}
              integerRange={{ min: 1, max: LIMITS.pointAmount }}
            />
          </Column>
          <Column isFlexible>
            <FormTextField
              control={control}
              name="stock"
              label={t('rewards.editor.stock')}
              integerRange={{ min: 0, max: LIMITS.stockCount }}
            />
          </Column>
        </Row>
        <FormTextField
          control={control}
          name="description"
          label={t('rewards.editor.description')}
          placeholder={t('rewards.editor.descriptionPlaceholder')}
          isOptional
          multiline
          characterLimit={LIMITS.descriptionLength}
        />
        <RowGroup>
          <Controller
            control={control}
            name="active"
            render={({ field }) => (
              <SwitchRow
                icon="eye"
                tone="success"
                title={t('rewards.editor.active')}
                subtitle={t('rewards.editor.activeHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="isEmployeesOnly"
            render={({ field }) => (
              <SwitchRow
                icon="lock-closed"
                title={t('content.leaveOutPartners')}
                subtitle={t('content.leaveOutPartnersHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </RowGroup>
        {item?.hasRedemptions && (
          <Text variant="caption" tone="muted">
            {t('rewards.editor.inUse')}
          </Text>
        )}
        {item && !item.hasRedemptions && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('rewards.editor.deleteItem')}
            isLoading={isDeleting}
            onPress={() => confirmDeletion(item)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
