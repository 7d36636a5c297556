import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { getShownData, QueryState } from '@/components/states/QueryState';
import { Notice } from '@/components/ui/Notice';
import { formatDate, formatDateTime } from '@/lib/format';
import type { ScreenProps } from '@/lib/screen-types';
import { showToast } from '@/lib/toast';
import { useCurrentUser } from '@/stores/current-user';
import type { User } from '@/stores/session-store';
import { ContactCard } from '../components/ContactCard';
import { DetailRow } from '../components/DetailRow';
import { MemberActions, ReactivateButton, ResendInvitationButton } from '../components/MemberActions';
import { MemberHero } from '../components/MemberHero';
import { MemberSkeleton } from '../components/MemberSkeleton';
import { MemberTagsCard } from '../components/MemberTagsCard';
import { useMember, useUpdateMember } from '../queries';

function MemberDetails({ member, isSuperadmin }: { member: User; isSuperadmin: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateMember = useUpdateMember(member.id);
  const editAction = {
    label: t('common.edit'),
    accessibilityLabel: t('members.detail.edit'),
    onPress: () => navigation.navigate('MemberEditor', { member }),
  };

  function saveTags(tagIds: string[], closePicker: () => void) {
    updateMember.submitRequest(
      { tagIds },
      {
        onSuccess() {
          closePicker();
          showToast('success', t('members.tags.saved'));
        },
      },
    );
  }

  return (
    <>
      <MemberHero member={member} />
      {!member.active && <Notice icon="ban" tone="danger" message={t('members.detail.deactivatedNotice')} />}
      {member.active && !member.lastSignedInAt && (
        <Notice
          icon="mail-unread"
          tone="warning"
          message={
            member.invitedAt
              ? t('members.detail.invitedNotice', { date: formatDate(member.invitedAt) })
              : t('members.detail.uninvitedNotice')
          }
        />
      )}
      <MemberTagsCard
        tags={member.tags}
        saveLabel={t('members.tags.save')}
        isSaving={updateMember.isPending}
        onSave={saveTags}
      />
      <ContactCard member={member} action={isSuperadmin ? editAction : undefined}>
        {member.lastSignedInAt ? (
          <DetailRow
            icon="time-outline"
            label={t('members.detail.lastSignIn')}
            value={formatDateTime(member.lastSignedInAt)}
          />
        ) : null}
        {member.endDate ? (
          <DetailRow
            icon="hourglass-outline"
            label={t('members.account.endDate')}
            value={formatDate(member.endDate)}
          />
        ) : null}
      </ContactCard>
      {isSuperadmin && <MemberActions member={member} />}
    </>
  );
}

function renderMainAction(member: User) {
  if (!member.active) {
    return <ReactivateButton member={member} />;
  }
  return member.lastSignedInAt ? null : <ResendInvitationButton member={member} />;
}

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>) {
  const { t } = useTranslation();
  const isSuperadmin = useCurrentUser().role === 'superadmin';
  const memberQuery = useMember(route.params.userId);
  const shownMember = getShownData(memberQuery);
  return (
    <Screen
      header={<Header title={t('members.detail.title')} />}
      footer={isSuperadmin && shownMember && renderMainAction(shownMember)}
    >
      <ScrollContent queries={[memberQuery]}>
        <QueryState query={memberQuery} skeleton={<MemberSkeleton />}>
          {(member) => <MemberDetails member={member} isSuperadmin={isSuperadmin} />}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
