import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Avatar } from '@/components/media/Avatar';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/Confirmation';
import type { ScreenProps } from '@/lib/screen-types';
import { showToast } from '@/lib/toast';
import { DeletionSummary } from '../components/DeletionSummary';
import { useDeleteMember } from '../queries';

export function DeleteMemberScreen({ route }: ScreenProps<'DeleteMember'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = route.params;
  const deleteMember = useDeleteMember();

  function finishDeletion() {
    showToast('success', t('privacy.deletion.member.done'));
    // The screen below this one is the deleted member's page.
    navigation.dispatch(StackActions.pop(2));
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('privacy.deletion.member.confirmTitle'),
      message: t('privacy.deletion.member.confirmMessage', { email: member.email }),
      confirmLabel: t('privacy.deletion.confirmLabel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMember.submitRequest(member.id, { onSuccess: finishDeletion });
    }
  }

  return (
    <Screen
      header={<Header title={t('privacy.deletion.screenTitle')} />}
      footer={
        <Button
          variant="danger"
          icon="trash"
          label={t('privacy.deletion.member.action')}
          isLoading={deleteMember.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <ScrollContent>
        <DeletionSummary
          picture={<Avatar person={member} size={64} />}
          title={t('privacy.deletion.member.title', { name: member.name })}
          message={t('privacy.deletion.member.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
