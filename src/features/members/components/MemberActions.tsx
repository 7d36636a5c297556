import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { joinCaption } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { useCurrentUser } from '@/stores/current-user';
import type { User } from '@/stores/session-store';
import { useResendInvitation, useUpdateMember } from '../queries';

/** What only a super admin may do to an account. */
export function MemberActions({ member }: { member: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnAccount = useCurrentUser().id === member.id;
  const updateMember = useUpdateMember(member.id);

  async function confirmDeactivation() {
    const isConfirmed = await requestConfirmation({
      title: t('members.detail.deactivateTitle', { name: member.name }),
      message: t('members.detail.deactivateMessage'),
      confirmLabel: t('members.detail.deactivateConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      updateMember.submitRequest(
        { active: false },
        { onSuccess: () => showToast('success', t('members.detail.deactivated')) },
      );
    }
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="shield-checkmark"
          title={t('members.detail.access')}
          subtitle={joinCaption([t(`common.roles.${member.role}`), t(`common.kinds.${member.kind}`)])}
          onPress={() => navigation.navigate('MemberEditor', { member })}
        />
        <ListRow
          icon="sparkles"
          tone="points"
          title={t('members.detail.adjustPoints')}
          subtitle={t('common.pointCount', { count: member.pointBalance })}
          onPress={() => navigation.navigate('PointAdjustment', { userId: member.id })}
        />
        {!isOwnAccount && (
          <ListRow
            icon="trash"
            tone="danger"
            title={t('privacy.deletion.member.action')}
            subtitle={t('privacy.deletion.member.hint')}
            onPress={() => navigation.navigate('DeleteMember', { member })}
          />
        )}
      </RowGroup>
      {member.active && !isOwnAccount && (
        <Button
          variant="danger"
          icon="ban"
          label={t('members.detail.deactivate')}
          isLoading={updateMember.isPending}
          onPress={confirmDeactivation}
        />
      )}
    </>
  );
}

export function ReactivateButton({ member }: { member: User }) {
  const { t } = useTranslation();
  const updateMember = useUpdateMember(member.id);
  const onSuccess = () => showToast('success', t('members.detail.reactivated'));
  return (
    <Button
      label={t('members.detail.reactivate')}
      isLoading={updateMember.isPending}
      onPress={() => updateMember.submitRequest({ active: true }, { onSuccess })}
    />
  );
}

export function ResendInvitationButton({ member }: { member: User }) {
  const { t } = useTranslation();
  const resendInvitation = useResendInvitation();
  const onSuccess = () => showToast('success', t('members.account.invitationSent', { email: member.email }));
  return (
    <Button
      icon="paper-plane"
      label={t(member.invitedAt ? 'members.detail.resend' : 'members.account.sendInvitation')}
      isLoading={resendInvitation.isPending}
      onPress={() => resendInvitation.submitRequest(member.id, { onSuccess })}
    />
  );
}
