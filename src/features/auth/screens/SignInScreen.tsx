import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Logo } from '@/components/ui/Logo';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RetainedDraftNotice } from '@/features/courses/admin/components/RetainedDraftNotice';
import { spacing } from '@/theme/tokens';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { StarField } from '../components/StarField';

// Keeps an error and the button above the keyboard.
const SPACE_BELOW_INPUT = 130;

export function SignInScreen() {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => {
    if (isCodeSent && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsCodeSent(false);
        return true;
      });
      return () => subscription.remove();
    }
  }, [isCodeSent]);

  function showCodeStep(recipientEmail: string) {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  return (
    <Screen>
      <StarField />
      <ScrollContent spaceBelowInput={SPACE_BELOW_INPUT}>
        <Column gap="xl" justify="center" style={styles.content}>
          <Column gap="sm" align="center">
            <Logo size={72} />
            <Text variant="figure" style={styles.appName}>
              {t('auth.appName')}
            </Text>
          </Column>
          <RetainedDraftNotice />
          {isCodeSent ? (
            <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
          ) : (
            <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
          )}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', maxWidth: 440, alignSelf: 'center', paddingBottom: spacing.xxl },
  appName: { fontSize: 28 },
});
