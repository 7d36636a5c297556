import { DrawerActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { HeaderButton, TitlePill } from '@/components/layout/Header';
import { Avatar } from '@/components/media/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { useCurrentUser } from '@/stores/current-user';
import { createThemedStyles } from '@/theme/theme';
import { radii } from '@/theme/tokens';
import { useSummary } from '../queries';

// Below this width, the title of an admin section does not fit between the menu and search buttons.
const MIN_ADMIN_SEARCH_WIDTH = 360;

interface MainHeaderProps {
  title: string;
  hasSearch?: boolean;
  onOpenMenu?: () => void;
}

function MainHeader({ title, hasSearch = true, onOpenMenu }: MainHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const unreadCount = useSummary().data?.unreadNotificationCount ?? 0;

  return (
    <Row gap="sm">
      <TitlePill
        title={title}
        leading={
          onOpenMenu && (
            <IconButton icon="menu" tone="text" label={t('shell.adminMenu')} onPress={onOpenMenu} />
          )
        }
        trailing={
          hasSearch && (
            <IconButton
              icon="search-outline"
              tone="secondary"
              label={t('search.title')}
              onPress={() => navigation.navigate('Search')}
            />
          )
        }
      />
      <HeaderButton
        icon="notifications-outline"
        label={
          unreadCount > 0 ? t('shell.unreadNotifications', { count: unreadCount }) : t('shell.notifications')
        }
        onPress={() => navigation.navigate('Inbox')}
      >
        {unreadCount > 0 && <View style={styles.unreadDot} />}
      </HeaderButton>
      <HeaderButton label={t('shell.profile')} onPress={() => navigation.navigate('Profile')}>
        <Avatar person={user} size={38} />
      </HeaderButton>
    </Row>
  );
}

/** The header of a tab. For an admin it has the button that opens the admin area. */
export function TabHeader({ title }: { title: string }) {
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role !== 'member';
  return <MainHeader title={title} onOpenMenu={isAdmin ? () => navigation.navigate('Admin') : undefined} />;
}

/** The header of a section in the admin drawer. */
export function AdminHeader({ title }: { title: string }) {
  const navigation = useNavigation();
  const hasSearch = useWindowDimensions().width >= MIN_ADMIN_SEARCH_WIDTH;
  return (
    <MainHeader
      title={title}
      hasSearch={hasSearch}
      onOpenMenu={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  unreadDot: {
    position: 'absolute',
    top: 12,
    right: 13,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.badge,
  },
}));
