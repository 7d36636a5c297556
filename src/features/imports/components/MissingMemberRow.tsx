import { useTranslation } from 'react-i18next';
import type { MissingMember } from '@/api/imports.api';
import { Avatar } from '@/components/media/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { joinCaption } from '@/lib/format';

export interface MissingMemberRowProps {
  member: MissingMember;
  isSelected: boolean;
  onToggle: () => void;
}

export function MissingMemberRow({ member, isSelected, onToggle }: MissingMemberRowProps) {
  const { t } = useTranslation();
  const { name, email, role, kind } = member;
  const isLocked = role === 'superadmin';
  const subtitle = joinCaption([
    email,
    role !== 'member' && t(`common.roles.${role}`),
    kind === 'partner' && t('common.kinds.partner'),
  ]);
  const checkboxIcon = isSelected ? 'checkbox' : 'square-outline';
  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      accessibilityHint={subtitle}
      aria-checked={isSelected}
      disabled={isLocked}
      onPress={onToggle}
    >
      <ListRow
        leading={<Avatar person={member} />}
        title={name}
        subtitle={subtitle}
        trailing={
          <Icon
            name={isLocked ? 'lock-closed' : checkboxIcon}
            size={24}
            tone={isSelected ? 'accent' : 'muted'}
          />
        }
      />
    </Touchable>
  );
}
