import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CompanySettings } from '@/api/privacy.api';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { getShownData, QueryState } from '@/components/states/QueryState';
import { RowsSkeleton } from '@/components/states/Skeleton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { CompanyLinks, hasCompanyLinks } from '../components/CompanyLinks';
import { useCompanySettings } from '../queries';

function SettingsOverview({ settings }: { settings: CompanySettings }) {
  const { t } = useTranslation();
  const isComplete = Boolean(settings.termsUrl && settings.privacyPolicyUrl && settings.contactEmail);
  return (
    <>
      <Card>
        <Row>
          <IconCircle name="business" />
          <Column isFlexible>
            <SectionHeader variant="cardTitle" title={t('privacy.settings.introTitle')} />
          </Column>
        </Row>
        <Text tone="secondary">{t('privacy.settings.intro')}</Text>
      </Card>
      {!isComplete && <Notice icon="warning" tone="warning" message={t('privacy.settings.incomplete')} />}
      {hasCompanyLinks(settings) && <CompanyLinks settings={settings} />}
    </>
  );
}

export function AdminCompanySettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settingsQuery = useCompanySettings();
  const shownSettings = getShownData(settingsQuery);
  return (
    <Screen
      header={<AdminHeader title={t('shell.adminSections.AdminCompanySettings')} />}
      footer={
        shownSettings && (
          <Button
            icon="create-outline"
            label={t('privacy.settings.edit')}
            onPress={() => navigation.navigate('CompanySettingsEditor', { settings: shownSettings })}
          />
        )
      }
    >
      <ScrollContent queries={[settingsQuery]}>
        <QueryState query={settingsQuery} skeleton={<RowsSkeleton rowCount={4} />}>
          {(settings) => <SettingsOverview settings={settings} />}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
