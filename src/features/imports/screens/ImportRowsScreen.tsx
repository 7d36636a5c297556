import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/lib/screen-types';
import { ImportRowView } from '../components/ImportRowView';
import { useImportRows } from '../queries';

export function ImportRowsScreen({ route }: ScreenProps<'ImportRows'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { importId, outcome } = route.params;
  const rowsQuery = useImportRows(importId, outcome);

  return (
    <Screen header={<Header title={t(`imports.outcomes.${outcome}.title`)} />}>
      <PagedList
        isGrouped
        query={rowsQuery}
        header={
          rowsQuery.data?.length ? (
            <Text tone="secondary">{t(`imports.outcomes.${outcome}.note`)}</Text>
          ) : null
        }
        renderItem={(row) => <ImportRowView row={row} />}
        empty={{
          icon: 'checkmark-done',
          title: t('imports.rows.emptyTitle'),
          message: t(`imports.outcomes.${outcome}.emptyMessage`),
          action: { label: t('states.goBack'), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
