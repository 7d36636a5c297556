import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/Confirmation';
import type { ScreenProps } from '@/lib/screen-types';
import { useCurrentUser } from '@/stores/current-user';
import { AccountFields } from '../components/AccountFields';
import { useUpdateMember } from '../queries';
import { useAccountForm, type AccountValues } from '../use-account-form';

export function MemberEditorScreen({ route }: ScreenProps<'MemberEditor'>) {
  const { t } = useTranslation();
  const { id, name, email, kind, role, tagIds, endDate } = route.params.member;
  const isOwnAccount = useCurrentUser().id === id;
  const updateMember = useUpdateMember(id);
  const { control, handleSubmit, dirtyFields, submitCallbacks } = useAccountForm(
    { name, email, kind, role, tagIds, endDate },
    () => t('common.saved'),
  );

  function confirmOwnRoleChange() {
    return requestConfirmation({
      title: t('members.account.ownRoleTitle'),
      message: t('members.account.ownRoleMessage'),
      confirmLabel: t('members.account.ownRoleConfirm'),
      isDestructive: true,
    });
  }

  async function saveAccount(values: AccountValues) {
    if (isOwnAccount && dirtyFields.role && !(await confirmOwnRoleChange())) {
      return;
    }
    // An untouched field stays out of the request, so that it cannot undo what someone else saved meanwhile.
    const changes = {
      name: dirtyFields.name ? values.name : undefined,
      email: dirtyFields.email ? values.email : undefined,
      kind: dirtyFields.kind ? values.kind : undefined,
      role: dirtyFields.role ? values.role : undefined,
      endDate: dirtyFields.endDate ? values.endDate : undefined,
    };
    updateMember.submitRequest(changes, submitCallbacks);
  }

  return (
    <Screen
      header={<Header title={t('members.detail.edit')} />}
      footer={
        <Button
          label={t('common.saveChanges')}
          isLoading={updateMember.isPending}
          onPress={handleSubmit(saveAccount)}
        />
      }
    >
      <ScrollContent>
        <AccountFields control={control} emailHint={t('members.account.editEmailHint')} />
      </ScrollContent>
    </Screen>
  );
}
