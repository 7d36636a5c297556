import { useTranslation } from 'react-i18next';
import type { CompanySettings } from '@/api/privacy.api';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatHostname, openWebPage } from '@/features/posts/links';
import { openMailApp } from '@/lib/contact-links';

export interface CompanyLinksProps {
  settings: Omit<CompanySettings, 'companyName'>;
  /** Replaces the host name under the terms. */
  termsSubtitle?: string;
}

export function hasCompanyLinks({ termsUrl, privacyPolicyUrl, contactEmail }: CompanySettings): boolean {
  return Boolean(termsUrl ?? privacyPolicyUrl ?? contactEmail);
}

export function CompanyLinks({ settings, termsSubtitle }: CompanyLinksProps) {
  const { t } = useTranslation();
  const { termsUrl, privacyPolicyUrl, contactEmail } = settings;
  const externalIcon = <Icon name="open-outline" size={18} tone="muted" />;

  return (
    <RowGroup>
      {termsUrl ? (
        <ListRow
          icon="document-text"
          title={t('privacy.company.terms')}
          subtitle={termsSubtitle ?? formatHostname(termsUrl)}
          trailing={externalIcon}
          onPress={() => openWebPage(termsUrl)}
        />
      ) : null}
      {privacyPolicyUrl ? (
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title={t('privacy.company.policy')}
          subtitle={formatHostname(privacyPolicyUrl)}
          trailing={externalIcon}
          onPress={() => openWebPage(privacyPolicyUrl)}
        />
      ) : null}
      {contactEmail ? (
        <ListRow
          icon="mail"
          tone="like"
          title={t('privacy.company.contact')}
          subtitle={contactEmail}
          trailing={externalIcon}
          onPress={() => openMailApp(contactEmail)}
        />
      ) : null}
    </RowGroup>
  );
}
