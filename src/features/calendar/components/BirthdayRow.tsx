import { useTranslation } from 'react-i18next';
import type { Birthday } from '@/api/calendar.api';
import { Avatar } from '@/components/media/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentUser } from '@/stores/current-user';
import { ENTRY_APPEARANCE, formatIsoDate } from '../agenda';

export function BirthdayRow({ birthday }: { birthday: Birthday }) {
  const { t } = useTranslation();
  const isOwnBirthdayToday = useCurrentUser().id === birthday.userId && birthday.date === formatIsoDate();
  const { icon, tone } = ENTRY_APPEARANCE.birthday;
  return (
    <ListRow
      leading={<Avatar person={birthday} />}
      title={birthday.name}
      subtitle={t(isOwnBirthdayToday ? 'calendar.ownBirthday' : 'calendar.birthday')}
      trailing={<Icon name={icon} tone={tone} />}
    />
  );
}
