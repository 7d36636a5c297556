import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/lib/screen-types';
import { ENTRY_APPEARANCE } from '../agenda';
import { BirthdayRow } from '../components/BirthdayRow';
import { formatYearlyDate } from '../event-format';
import { useBirthdays } from '../queries';

export function BirthdaysScreen({ route }: ScreenProps<'Birthdays'>) {
  const { date } = route.params;
  const { t } = useTranslation();
  const birthdaysQuery = useBirthdays(date);
  return (
    <Screen header={<Header title={t('calendar.birthdaysOn', { date: formatYearlyDate(date) })} />}>
      <PagedList
        isGrouped
        query={birthdaysQuery}
        renderItem={(birthday) => <BirthdayRow birthday={birthday} />}
        empty={{
          ...ENTRY_APPEARANCE.birthday,
          title: t('calendar.noBirthdaysTitle'),
          message: t('calendar.noBirthdaysMessage'),
        }}
      />
    </Screen>
  );
}
