import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { IconCircle } from '@/components/ui/IconCircle';
import { DeletionSummary } from '../components/DeletionSummary';
import { useDeleteOwnAccount, useExportOwnData } from '../queries';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const exportData = useExportOwnData();
  const deleteAccount = useDeleteOwnAccount();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('privacy.deletion.own.confirmTitle'),
      message: t('privacy.deletion.own.confirmMessage'),
      confirmLabel: t('privacy.deletion.confirmLabel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAccount.submitRequest();
    }
  }

  return (
    <Screen
      header={<Header title={t('privacy.deletion.screenTitle')} />}
      footer={
        <Button
          variant="danger"
          icon="trash"
          label={t('privacy.deletion.own.action')}
          isLoading={deleteAccount.isPending}
          isDisabled={exportData.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <ScrollContent>
        <DeletionSummary
          picture={<IconCircle name="trash" tone="danger" size={64} />}
          title={t('privacy.deletion.own.title')}
          message={t('privacy.deletion.own.message')}
        >
          <Button
            isCompact
            variant="secondary"
            icon="download-outline"
            label={t('privacy.deletion.own.exportFirst')}
            isLoading={exportData.isPending}
            onPress={() => exportData.submitRequest()}
          />
        </DeletionSummary>
      </ScrollContent>
    </Screen>
  );
}
