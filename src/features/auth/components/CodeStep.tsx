import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '@/api/api-error';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/lib/network';
import { sizes, spacing } from '@/theme/tokens';
import { useCodeStep } from '../use-code-step';
import { CodeInput } from './CodeInput';
import { SignInCard } from './SignInCard';
import { SignInNotice } from './SignInNotice';

export interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const step = useCodeStep(email);
  const isResendAllowed = step.remainingSeconds === 0;

  if (hasErrorCode(step.requestError, 'account_deactivated')) {
    return (
      <SignInCard title={t('auth.deactivatedTitle')} message={t('auth.deactivatedMessage')}>
        <Button label={t('auth.changeEmail')} onPress={onChangeEmail} />
      </SignInCard>
    );
  }
  return (
    <Column gap="sm">
      <SignInCard title={t('auth.codeTitle')} message={t('auth.codeMessage')} email={email}>
        <CodeInput code={step.code} error={step.codeError} onChangeText={step.changeCode} />
        <SignInNotice error={step.requestError} />
        <Button
          label={t('auth.signIn')}
          isDisabled={isOffline}
          isLoading={step.isVerifying}
          onPress={() => step.submitCode(step.code)}
        />
        <View style={styles.resend}>
          {isResendAllowed ? (
            <Button
              isCompact
              variant="ghost"
              label={t('auth.resend')}
              isDisabled={isOffline}
              isLoading={step.isResending}
              onPress={step.resendCode}
            />
          ) : (
            <Text variant="caption" tone="secondary" isCentered>
              {t('auth.resendCountdown', { time: `0:${String(step.remainingSeconds).padStart(2, '0')}` })}
            </Text>
          )}
        </View>
      </SignInCard>
      <Button variant="ghost" label={t('auth.changeEmail')} onPress={onChangeEmail} />
      {isResendAllowed && (
        <Text variant="caption" tone="secondary" isCentered>
          {t('auth.missingMailHint')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The countdown has the height of the button that replaces it.
  resend: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -spacing.sm },
});
