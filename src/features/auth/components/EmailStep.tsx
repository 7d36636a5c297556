import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { EMAIL_FIELD_PROPS } from '@/features/members/contact-fields';
import { useIsOffline } from '@/lib/network';
import { useRequestCode } from '../queries';
import { SignInCard } from './SignInCard';
import { SignInNotice } from './SignInNotice';

export interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { control, handleSubmit } = useForm({ defaultValues: { email: initialEmail } });
  const requestCode = useRequestCode();

  const submitForm = handleSubmit((values) => {
    const email = values.email.trim().toLowerCase();
    requestCode.submitRequest(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <>
      <SignInCard title={t('auth.emailTitle')} message={t('auth.emailMessage')}>
        <FormTextField
          {...EMAIL_FIELD_PROPS}
          control={control}
          name="email"
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          autoComplete="email"
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
        <SignInNotice error={requestCode.error} />
        <Button
          label={t('auth.sendCode')}
          isDisabled={isOffline}
          isLoading={requestCode.isPending}
          onPress={submitForm}
        />
      </SignInCard>
      <Text variant="caption" tone="secondary" isCentered>
        {t('auth.invitationOnly')}
      </Text>
    </>
  );
}
