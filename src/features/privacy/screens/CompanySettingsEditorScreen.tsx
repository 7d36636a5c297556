import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { EMAIL_FIELD_PROPS } from '@/features/members/contact-fields';
import { parseLinkUrl } from '@/features/posts/links';
import type { ScreenProps } from '@/lib/screen-types';
import { showToast } from '@/lib/toast';
import { useSaveCompanySettings } from '../queries';

type SettingsValues = Record<'termsUrl' | 'privacyPolicyUrl' | 'contactEmail', string>;

export function CompanySettingsEditorScreen({ route }: ScreenProps<'CompanySettingsEditor'>) {
  const { t } = useTranslation();
  const { settings } = route.params;
  const saveSettings = useSaveCompanySettings();
  const { control, handleSubmit, formState } = useForm<SettingsValues>({
    defaultValues: {
      termsUrl: settings.termsUrl ?? '',
      privacyPolicyUrl: settings.privacyPolicyUrl ?? '',
      contactEmail: settings.contactEmail ?? '',
    },
  });
  const { isDirty, dirtyFields } = formState;
  const leaveScreen = useDiscardGuard(isDirty);
  const urlFieldProps = {
    control,
    isOptional: true,
    keyboardType: 'url',
    autoCapitalize: 'none',
    autoCorrect: false,
    placeholder: t('privacy.settings.urlPlaceholder'),
    validate: (text: string) => (parseLinkUrl(text) ? undefined : t('privacy.settings.invalidUrl')),
  } as const;

  function finishEditing() {
    showToast('success', t('common.saved'));
    leaveScreen();
  }

  function saveValues({ termsUrl, privacyPolicyUrl, contactEmail }: SettingsValues) {
    // An unchanged field is omitted, so that it cannot overwrite another super admin's edit.
    const changes = {
      termsUrl: dirtyFields.termsUrl ? (parseLinkUrl(termsUrl) ?? null) : undefined,
      privacyPolicyUrl: dirtyFields.privacyPolicyUrl ? (parseLinkUrl(privacyPolicyUrl) ?? null) : undefined,
      contactEmail: dirtyFields.contactEmail ? contactEmail.trim() || null : undefined,
    };
    saveSettings.submitRequest(changes, { onSuccess: finishEditing });
  }

  return (
    <Screen
      header={<Header title={t('privacy.settings.edit')} />}
      footer={
        <Button
          label={t('common.saveChanges')}
          isLoading={saveSettings.isPending}
          onPress={handleSubmit(saveValues)}
        />
      }
    >
      <ScrollContent>
        <Card>
          <SectionHeader variant="cardTitle" title={t('privacy.settings.linksTitle')} />
          <Column gap="lg">
            <FormTextField
              {...urlFieldProps}
              name="termsUrl"
              label={t('privacy.company.terms')}
              hint={t('privacy.settings.termsHint')}
            />
            <FormTextField
              {...urlFieldProps}
              name="privacyPolicyUrl"
              label={t('privacy.company.policy')}
              hint={t('privacy.settings.policyHint')}
            />
          </Column>
        </Card>
        <Card>
          <SectionHeader variant="cardTitle" title={t('privacy.settings.contactTitle')} />
          <FormTextField
            {...EMAIL_FIELD_PROPS}
            control={control}
            name="contactEmail"
            label={t('privacy.settings.contactLabel')}
            hint={t('privacy.settings.contactHint')}
            isOptional
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
