import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/features/auth/queries';
import { TermsCheckbox, PrivacyPolicyLink } from '@/features/privacy/components/TermsAcceptance';
import { useTermsAcceptance } from '@/features/privacy/use-terms-acceptance';
import { spacing } from '@/theme/tokens';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../use-profile-form';

/** Saving completes the profile, upon which the root navigator replaces this screen with the tabs. */
export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const terms = useTermsAcceptance();
  const form = useProfileForm(terms.isAccepted ? { isTermsAccepted: true } : undefined);
  const confirmSignOut = useSignOut();
  return (
    <Screen
      footer={
        <>
          <TermsCheckbox terms={terms} />
          <Button
            label={t('members.form.continue')}
            isLoading={form.isSaving || terms.query.isLoading}
            onPress={() => terms.checkAcceptance() && form.submitForm()}
          />
        </>
      }
    >
      <ScrollContent>
        <Column gap="sm" style={styles.heading}>
          <Text role="heading" variant="title" isCentered>
            {t('members.form.setupTitle')}
          </Text>
          <Text tone="secondary" isCentered>
            {t('members.form.setupMessage')}
          </Text>
        </Column>
        <ProfileFields form={form} />
        <PrivacyPolicyLink terms={terms} />
        <Button isCompact variant="ghost" label={t('auth.signOut')} onPress={confirmSignOut} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { padding: spacing.lg, paddingBottom: spacing.xs } });
