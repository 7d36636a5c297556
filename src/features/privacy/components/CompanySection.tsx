import { useTranslation } from 'react-i18next';
import type { CompanySettings } from '@/api/privacy.api';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useSaveProfile } from '@/features/members/queries';
import { formatDate } from '@/lib/format';
import { useIsOffline } from '@/lib/network';
import { useCurrentUser } from '@/stores/current-user';
import { CompanyLinks, hasCompanyLinks } from './CompanyLinks';

/** Smaller than a screen's error state, since the rest of the screen works without the company's links. */
export function CompanyLoadError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Notice
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      tone={isOffline ? 'warning' : 'danger'}
      message={t(isOffline ? 'privacy.company.offline' : 'privacy.company.loadFailed')}
      trailing={<Button isCompact variant="secondary" label={t('common.tryAgain')} onPress={onRetry} />}
    />
  );
}

/** The company's links. Someone who joined before it had terms accepts them here. */
export function CompanySection({ settings }: { settings: CompanySettings }) {
  const { t } = useTranslation();
  const { termsAcceptedAt } = useCurrentUser();
  const saveProfile = useSaveProfile();

  if (!hasCompanyLinks(settings)) {
    return (
      <Notice
        icon="information-circle"
        message={t('privacy.company.none', { company: settings.companyName })}
      />
    );
  }
  return (
    <>
      <SectionHeader title={settings.companyName} />
      <CompanyLinks
        settings={settings}
        termsSubtitle={
          termsAcceptedAt ? t('privacy.terms.acceptedOn', { date: formatDate(termsAcceptedAt) }) : undefined
        }
      />
      {settings.termsUrl && !termsAcceptedAt ? (
        <Notice
          icon="document-text"
          tone="warning"
          message={t('privacy.terms.notAccepted')}
          trailing={
            <Button
              isCompact
              label={t('privacy.terms.acceptNow')}
              isLoading={saveProfile.isPending}
              onPress={() => saveProfile.submitRequest({ isTermsAccepted: true })}
            />
          }
        />
      ) : null}
    </>
  );
}
