import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryState } from '@/components/states/QueryState';
import { RowsSkeleton } from '@/components/states/Skeleton';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COMPACT_FONT_SCALE_LIMIT, sizes, spacing } from '@/theme/tokens';
import type { TermsAcceptanceState } from '../use-terms-acceptance';
import { CompanyLinks } from './CompanyLinks';

export interface TermsProps {
  terms: TermsAcceptanceState;
}

export function TermsLinks({ terms: { query } }: TermsProps) {
  return (
    <QueryState query={query} skeleton={<RowsSkeleton rowCount={2} />}>
      {({ termsUrl, privacyPolicyUrl }) =>
        (termsUrl ?? privacyPolicyUrl) ? (
          <CompanyLinks settings={{ termsUrl, privacyPolicyUrl, contactEmail: null }} />
        ) : null
      }
    </QueryState>
  );
}

export function TermsCheckbox({ terms: { query, isAccepted, isErrorShown, toggleAcceptance } }: TermsProps) {
  const { t } = useTranslation();
  if (!query.data?.termsUrl) {
    return null;
  }
  return (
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
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  label: { flex: 1 },
});
