import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCurrentUser } from '@/stores/current-user';
import { PHONE_FIELD_PROPS } from '../contact-fields';
import type { ProfileForm } from '../use-profile-form';
import { BirthdayField } from './BirthdayField';
import { PhotoField } from './PhotoField';

export function ProfileFields({ form: { control, uploads } }: { form: ProfileForm }) {
  const { t } = useTranslation();
  const { name, photoUrl } = useCurrentUser();
  const { field: photoFileId } = useController({ control, name: 'photoFileId' });
  const { field: birthday } = useController({ control, name: 'birthday' });
  const { field: isBirthdayHidden } = useController({ control, name: 'isBirthdayHidden' });

  return (
    <>
      <PhotoField
        person={{ name, photoUrl, photoFileId: photoFileId.value }}
        uploads={uploads}
        onRemoveStoredPhoto={() => photoFileId.onChange(null)}
      />
      <Card>
        <Column gap="lg">
          <FormTextField
            control={control}
            name="name"
            label={t('members.name')}
            autoCapitalize="words"
            autoComplete="name"
            characterLimit={LIMITS.titleLength}
          />
          <FormTextField
            {...PHONE_FIELD_PROPS}
            control={control}
            name="phone"
            label={t('members.phone')}
            hint={t('members.form.phoneHint')}
            isOptional
          />
          <BirthdayField value={birthday.value} onChange={birthday.onChange} />
        </Column>
      </Card>
      {birthday.value && (
        <RowGroup>
          <SwitchRow
            icon="eye-off"
            title={t('members.birthday.hide')}
            subtitle={t('members.birthday.hideHint')}
            value={isBirthdayHidden.value}
            onChange={isBirthdayHidden.onChange}
          />
        </RowGroup>
      )}
    </>
  );
}
