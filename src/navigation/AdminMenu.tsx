import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/components/media/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Glass } from '@/components/ui/Glass';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSummary } from '@/features/shell/queries';
import { formatNumber } from '@/lib/format';
import { useCurrentUser } from '@/stores/current-user';
import { applyOpacity } from '@/theme/colors';
import { createThemedStyles } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';
import { getAdminSections } from './admin-sections';
import type { AdminSectionName } from './route-types';

// Beyond this, the longest section names would break inside a word.
const LABEL_FONT_SCALE_LIMIT = 1.6;

interface AdminMenuProps extends DrawerContentComponentProps {
  isInitiallyOpen: boolean;
}

export function AdminMenu({ state, navigation, isInitiallyOpen }: AdminMenuProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const isOpen = useDrawerStatus() === 'open';
  const summary = useSummary().data;
  const pendingCounts: Partial<Record<AdminSectionName, number>> = {
    AdminRedemptions: summary?.pendingRedemptionCount,
    AdminModeration: summary?.reportedCommentCount,
  };

  // With the navigator's `defaultStatus: 'open'`, going back would open the drawer instead of closing it.
  useEffect(() => {
    if (isInitiallyOpen) {
      navigation.openDrawer();
    }
  }, [isInitiallyOpen, navigation]);

  function openSection(name: string) {
    navigation.navigate(name);
    navigation.closeDrawer();
  }

  return (
    <Glass radius={0} aria-hidden={!isOpen} style={styles.menu}>
      <View
        style={[
          styles.content,
          { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <Row>
          <Avatar person={user} size={48} />
          <Column gap="none" isFlexible>
            <Text variant="cardTitle" numberOfLines={2}>
              {user.name}
            </Text>
            <Text variant="caption" tone="secondary">
              {t(`common.roles.${user.role}`)}
            </Text>
          </Column>
          <IconButton icon="close" tone="text" label={t('common.close')} onPress={navigation.closeDrawer} />
        </Row>
        <Card isFlush style={styles.card}>
          <ScrollView contentContainerStyle={styles.sections}>
            {getAdminSections(user.role).map(({ name, icon }) => {
              const isSelected = state.routes[state.index]?.name === name;
              const pendingCount = pendingCounts[name] ?? 0;
              return (
                <Touchable
                  key={name}
                  role="link"
                  accessibilityState={{ selected: isSelected }}
                  onPress={() => openSection(name)}
                  style={[styles.section, isSelected && styles.selectedSection]}
                >
                  <View style={[styles.iconTile, isSelected && styles.selectedIconTile]}>
                    <Icon name={icon} size={17} tone={isSelected ? 'onFill' : 'secondary'} />
                  </View>
                  <Text
                    variant={isSelected ? 'label' : 'body'}
                    tone={isSelected ? 'text' : 'secondary'}
                    maxFontSizeMultiplier={LABEL_FONT_SCALE_LIMIT}
                    style={styles.label}
                  >
                    {t(`shell.adminSections.${name}`)}
                  </Text>
                  {pendingCount > 0 && <Chip tone="warning" label={formatNumber(pendingCount)} />}
                </Touchable>
              );
            })}
          </ScrollView>
        </Card>
        <Button
          variant="secondary"
          icon="arrow-back"
          label={t('shell.backToApp')}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      </View>
    </Glass>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: { flex: 1, boxShadow: 'none' },
  card: { flexShrink: 1 },
  content: {
    flex: 1,
    backgroundColor: applyOpacity(colors.backgroundTop, 0.5),
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  sections: { padding: spacing.sm },
  section: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 46,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  selectedSection: { backgroundColor: colors.track },
  iconTile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    backgroundColor: colors.track,
  },
  selectedIconTile: { backgroundColor: colors.primary },
  label: { flex: 1 },
}));
