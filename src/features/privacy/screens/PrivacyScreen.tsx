import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryState } from '@/components/states/QueryState';
import { RowsSkeleton } from '@/components/states/Skeleton';
import { requestConfirmation } from '@/components/ui/Confirmation';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { addUnsavedDraftWarning } from '@/features/courses/admin/draft/sign-out-warning';
import { useColors } from '@/theme/theme';
import { CompanyLoadError, CompanySection } from '../components/CompanySection';
import { useCompanySettings, useExportOwnData, useSignOutEverywhere } from '../queries';

export function PrivacyScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const settingsQuery = useCompanySettings();
  const exportData = useExportOwnData();
  const signOutEverywhere = useSignOutEverywhere();
  const spinner = <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />;

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('privacy.signOutEverywhere.confirmTitle'),
      message: addUnsavedDraftWarning(t('privacy.signOutEverywhere.confirmMessage')),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      signOutEverywhere.submitRequest();
    }
  }

  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <ScrollContent queries={[settingsQuery]}>
        {settingsQuery.isLoadingError ? (
          <CompanyLoadError onRetry={settingsQuery.refetch} />
        ) : (
          <QueryState query={settingsQuery} skeleton={<RowsSkeleton rowCount={3} />}>
            {(settings) => <CompanySection settings={settings} />}
          </QueryState>
        )}
        <SectionHeader title={t('privacy.dataTitle')} />
        <RowGroup>
          <ListRow
            icon="download"
            title={t('privacy.export.title')}
            subtitle={t(exportData.isPending ? 'privacy.export.inProgress' : 'privacy.export.hint')}
            trailing={exportData.isPending ? spinner : undefined}
            onPress={() => exportData.submitRequest()}
          />
          <ListRow
            icon="phone-portrait"
            tone="warning"
            title={t('privacy.signOutEverywhere.title')}
            subtitle={t('privacy.signOutEverywhere.hint')}
            trailing={signOutEverywhere.isPending ? spinner : undefined}
            onPress={confirmSignOut}
          />
          <ListRow
            icon="trash"
            tone="danger"
            title={t('privacy.deletion.own.action')}
            subtitle={t('privacy.deletion.own.hint')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
