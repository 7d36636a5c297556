import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { useTags } from '@/features/tags/queries';
import { AccountFields } from '../components/AccountFields';
import { MemberTagsCard } from '../components/MemberTagsCard';
import { useInviteMember } from '../queries';
import { useAccountForm, type AccountValues } from '../use-account-form';

const DEFAULT_VALUES: AccountValues = {
  name: '',
  email: '',
  kind: 'employee',
  role: 'member',
  tagIds: [],
  endDate: null,
};

export function InviteMemberScreen() {
  const { t } = useTranslation();
  const { data: tags = [] } = useTags();
  const inviteMember = useInviteMember();
  const { control, handleSubmit, submitCallbacks } = useAccountForm(DEFAULT_VALUES, ({ email }) =>
    t('members.account.invitationSent', { email }),
  );
  const { field: tagIds } = useController({ control, name: 'tagIds' });

  return (
    <Screen
      header={<Header title={t('members.account.invite')} />}
      footer={
        <Button
          icon="paper-plane"
          label={t('members.account.sendInvitation')}
          isLoading={inviteMember.isPending}
          onPress={handleSubmit((values) => inviteMember.submitRequest(values, submitCallbacks))}
        />
      }
    >
      <ScrollContent>
        <AccountFields control={control} emailHint={t('members.account.inviteEmailHint')} />
        <MemberTagsCard
          tags={tags.filter((tag) => tagIds.value.includes(tag.id))}
          saveLabel={t('common.done')}
          onSave={(selectedIds, closePicker) => {
            tagIds.onChange(selectedIds);
            closePicker();
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
