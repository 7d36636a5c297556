import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/media/Avatar';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/lib/format';
import type { User } from '@/stores/session-store';
import { useIsTextLarge } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';

/** Only what differs from an active employee with the member role gets a chip. */
function renderChips({ role, kind, active, lastSignedInAt, endDate }: User) {
  return [
    role !== 'member' && <Chip key="role" tone="accent" label={t(`common.roles.${role}`)} />,
    kind === 'partner' && <Chip key="kind" label={t('common.kinds.partner')} />,
    !active && <Chip key="state" tone="danger" label={t('members.list.statuses.deactivated')} />,
    active && !lastSignedInAt && (
      <Chip key="state" tone="warning" label={t('members.list.statuses.neverSignedIn')} />
    ),
    active && endDate && (
      <Chip key="endDate" label={t('members.list.until', { date: formatDate(endDate) })} />
    ),
  ].filter(Boolean);
}

export interface MemberRowProps {
  member: User;
  /** Undefined outside the selection mode, in which a press toggles the row instead of opening it. */
  isSelected: boolean | undefined;
  onToggle: () => void;
}

export function MemberRow({ member, isSelected, onToggle }: MemberRowProps) {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const isSelecting = isSelected !== undefined;
  const chips = renderChips(member);
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={isSelecting ? onToggle : () => navigation.navigate('MemberDetail', { userId: member.id })}
      onLongPress={onToggle}
      style={styles.row}
    >
      <Avatar person={member} size={isTextLarge ? 32 : undefined} />
      <Column gap="none" isFlexible>
        <Text variant="label" numberOfLines={isTextLarge ? 4 : 2}>
          {member.name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={isTextLarge ? 2 : 1}>
          {member.email}
        </Text>
        {chips.length > 0 && (
          <Row gap="xs" isWrapping style={styles.chips}>
            {chips}
          </Row>
        )}
      </Column>
      {isSelecting ? (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={isSelected ? 'accent' : 'muted'}
        />
      ) : (
        <Icon name="chevron-forward" size={18} tone="muted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  chips: { marginTop: 6 },
});
