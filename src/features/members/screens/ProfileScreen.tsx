import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header, HeaderButton } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/features/auth/queries';
import { PermissionPrompt } from '@/features/notifications/components/PermissionPrompt';
import { usePointBalance } from '@/features/points/queries';
import { useSummary } from '@/features/shell/queries';
import { TagChips } from '@/features/tags/components/TagChips';
import { useCurrentUser } from '@/stores/current-user';
import { formatBirthday, getBirthday } from '../birthday';
import { ContactCard } from '../components/ContactCard';
import { DetailRow } from '../components/DetailRow';
import { LanguageCard } from '../components/LanguageCard';
import { MemberHero } from '../components/MemberHero';
import { ThemeCard } from '../components/ThemeCard';
import { useAccount } from '../queries';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const accountQuery = useAccount();
  const summaryQuery = useSummary();
  const pointBalance = usePointBalance();
  const confirmSignOut = useSignOut();
  const birthday = getBirthday(user);
  const openEditor = () => navigation.navigate('ProfileEditor');
  const hasTags = user.tags.length > 0;

  return (
    <Screen
      header={
        <Header title={t('members.profile.title')}>
          <HeaderButton icon="create-outline" label={t('members.profile.edit')} onPress={openEditor} />
        </Header>
      }
    >
      <ScrollContent queries={[accountQuery, summaryQuery]}>
        <MemberHero member={user} />
        <PermissionPrompt />
        <ContactCard
          member={user}
          action={{
            label: t('common.edit'),
            accessibilityLabel: t('members.profile.editContact'),
            onPress: openEditor,
          }}
        >
          <DetailRow
            icon={user.isBirthdayHidden ? 'eye-off-outline' : 'gift-outline'}
            label={t(user.isBirthdayHidden ? 'members.birthday.hiddenLabel' : 'members.birthday.label')}
            value={birthday && formatBirthday(birthday)}
          />
        </ContactCard>
        <RowGroup>
          <ListRow
            icon="sparkles"
            tone="points"
            title={t('members.profile.pointHistory')}
            subtitle={t('common.pointCount', { count: pointBalance })}
            onPress={() => navigation.navigate('PointHistory')}
          />
          <ListRow
            icon="school"
            tone="success"
            title={t('members.profile.performance')}
            subtitle={t('members.profile.performanceHint')}
            onPress={() => navigation.navigate('Performance')}
          />
          <ListRow
            icon="bag-check"
            tone="like"
            title={t('members.profile.redemptions')}
            subtitle={t('members.profile.redemptionsHint')}
            onPress={() => navigation.navigate('Redemptions')}
          />
          <ListRow
            icon="notifications"
            title={t('members.profile.notifications')}
            subtitle={t('members.profile.notificationsHint')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon="ban"
            tone="secondary"
            title={t('moderation.blockedPeople.title')}
            subtitle={t('moderation.blockedPeople.profileHint')}
            onPress={() => navigation.navigate('BlockedPeople')}
          />
          <ListRow
            icon="shield-checkmark"
            tone="success"
            title={t('privacy.title')}
            subtitle={t('privacy.profileHint')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
        <Card>
          <SectionHeader variant="cardTitle" title={t('members.profile.tags')} />
          {hasTags && <TagChips tags={user.tags} />}
          <Text variant="caption" tone="muted">
            {t(hasTags ? 'members.profile.tagsHint' : 'members.profile.noTags')}
          </Text>
        </Card>
        <ThemeCard />
        <LanguageCard />
        <Button variant="danger" icon="log-out-outline" label={t('auth.signOut')} onPress={confirmSignOut} />
      </ScrollContent>
    </Screen>
  );
}
