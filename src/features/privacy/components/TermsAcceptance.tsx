import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openWebPage } from '@/features/posts/links';
import { COMPACT_FONT_SCALE_LIMIT, sizes, spacing } from '@/theme/tokens';
import type { TermsAcceptanceState } from '../use-terms-acceptance';
import { CompanyLinks } from './CompanyLinks';

export interface TermsProps {
  terms: TermsAcceptanceState;
}

export function PrivacyPolicyLink({ terms: { query } }: TermsProps) {
  const privacyPolicyUrl = query.data?.privacyPolicyUrl;
  return privacyPolicyUrl ? (
    <CompanyLinks settings={{ termsUrl: null, privacyPolicyUrl, contactEmail: null }} />
  ) : null;
}

export function TermsCheckbox({ terms: { query, isAccepted, isErrorShown, toggleAcceptance } }: TermsProps) {
  const { t } = useTranslation();
  if (query.isLoadingError) {
    return <Notice icon="alert-circle" tone="warning" message={t('privacy.terms.loadFailed')} />;
  }
  const termsUrl = query.data?.termsUrl;
  if (!termsUrl) {
    return null;
  }
  return (
    <Row gap="none">
      <Touchable role="checkbox" aria-checked={isAccepted} onPress={toggleAcceptance} style={styles.checkbox}>
        <Icon
          name={isAccepted ? 'checkbox' : 'square-outline'}
          size={26}
          tone={isErrorShown ? 'danger' : 'accent'}
        />
        <Text
          aria-live="polite"
          tone={isErrorShown ? 'danger' : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {t(isErrorShown ? 'privacy.terms.required' : 'privacy.terms.accept')}
        </Text>
      </Touchable>
      <Button
        isCompact
        variant="ghost"
        label={t('privacy.terms.read')}
        accessibilityLabel={t('privacy.terms.readLabel')}
        onPress={() => openWebPage(termsUrl)}
        style={styles.link}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
  link: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
