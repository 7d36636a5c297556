import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/lib/toast';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../use-profile-form';

export function ProfileEditorScreen() {
  const { t } = useTranslation();
  const form = useProfileForm();
  const leaveScreen = useDiscardGuard(form.isDirty);

  function finishEditing() {
    showToast('success', t('members.profile.saved'));
    leaveScreen();
  }

  return (
    <Screen
      header={<Header title={t('members.profile.edit')} />}
      footer={
        <Button
          label={t('common.saveChanges')}
          isLoading={form.isSaving}
          onPress={() => form.submitForm(finishEditing)}
        />
      }
    >
      <ScrollContent>
        <ProfileFields form={form} />
      </ScrollContent>
    </Screen>
  );
}
