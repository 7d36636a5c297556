import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { hasErrorStatus } from '@/api/api-error';
import type { Certificate } from '@/api/courses.api';
import { FormTextField } from '@/components/forms/FormTextField';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryState } from '@/components/states/QueryState';
import { CardsSkeleton } from '@/components/states/Skeleton';
import { StateView } from '@/components/states/StateView';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { CertificateCard } from '../../components/CertificateCard';
import { useCertificateLookup } from '../queries';

const CODE_PATTERN = /^[0-9A-Z]{8}$/;

function normalizeCode(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

function FoundCertificate({ certificate }: { certificate: Certificate }) {
  const { t } = useTranslation();
  return (
    <Column>
      <Notice icon="shield-checkmark" tone="success" message={t('courseAdmin.lookup.valid')} />
      <CertificateCard certificate={certificate} />
      {certificate.courseId === null && (
        <Text variant="caption" tone="muted" isCentered>
          {t('courseAdmin.lookup.courseDeleted')}
        </Text>
      )}
    </Column>
  );
}

export function CertificateLookupScreen() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const typedCode = normalizeCode(useWatch({ control, name: 'code' }));
  const [submittedCode, setSubmittedCode] = useState<string>();
  // The result of one code must not appear below another.
  const code = submittedCode === typedCode ? submittedCode : undefined;
  const query = useCertificateLookup(code);

  const lookUpCode = handleSubmit(() => {
    Keyboard.dismiss();
    if (typedCode === submittedCode) {
      void query.refetch();
    }
    setSubmittedCode(typedCode);
  });

  function renderResult() {
    if (!code) {
      return (
        <StateView
          icon="ribbon"
          tone="points"
          title={t('courseAdmin.lookup.idleTitle')}
          message={t('courseAdmin.lookup.idleMessage')}
        />
      );
    }
    if (hasErrorStatus(query.error, 404)) {
      return (
        <StateView
          icon="search"
          tone="warning"
          title={t('courseAdmin.lookup.notFoundTitle')}
          message={t('courseAdmin.lookup.notFoundMessage', { code })}
        />
      );
    }
    return (
      <QueryState query={query} skeleton={<CardsSkeleton cardCount={1} />}>
        {(certificate) => <FoundCertificate certificate={certificate} />}
      </QueryState>
    );
  }

  return (
    <Screen
      header={<Header title={t('courseAdmin.lookup.title')} />}
      footer={
        <Button
          icon="search"
          label={t('courseAdmin.lookup.submit')}
          isLoading={query.isFetching}
          onPress={lookUpCode}
        />
      }
    >
      <ScrollContent gap="xl">
        <FormTextField
          control={control}
          name="code"
          label={t('courseAdmin.lookup.code')}
          hint={t('courseAdmin.lookup.codeHint')}
          validate={(text) =>
            CODE_PATTERN.test(normalizeCode(text)) ? undefined : t('courseAdmin.lookup.codeInvalid')
          }
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="search"
          onSubmitEditing={() => lookUpCode()}
          style={styles.code}
        />
        {renderResult()}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 22, letterSpacing: 3 },
});
