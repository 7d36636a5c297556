import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { EMAIL_FIELD_PROPS } from '../contact-fields';
import { KINDS, ROLES } from '../member-filters';
import type { AccountValues } from '../use-account-form';
import { ChoiceField } from './ChoiceField';
import { EndDateField } from './EndDateField';

export interface AccountFieldsProps {
  control: Control<AccountValues>;
  emailHint: string;
}

export function AccountFields({ control, emailHint }: AccountFieldsProps) {
  const { t } = useTranslation();
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: role } = useController({ control, name: 'role' });
  const { field: endDate } = useController({ control, name: 'endDate' });
  return (
    <>
      <Card>
        <SectionHeader variant="cardTitle" title={t('members.contact')} />
        <Column gap="lg">
          <FormTextField
            control={control}
            name="name"
            label={t('members.name')}
            autoCapitalize="words"
            autoComplete="off"
            characterLimit={LIMITS.titleLength}
          />
          <FormTextField
            {...EMAIL_FIELD_PROPS}
            control={control}
            name="email"
            label={t('members.email')}
            hint={emailHint}
            placeholder={t('auth.emailPlaceholder')}
            autoComplete="off"
          />
        </Column>
      </Card>
      <Card>
        <SectionHeader variant="cardTitle" title={t('members.detail.access')} />
        <Column gap="lg">
          <ChoiceField
            label={t('members.account.kind')}
            hint={t(`members.account.kindHints.${kind.value}`)}
            options={KINDS}
            getOptionLabel={(option) => t(`common.kinds.${option}`)}
            value={kind.value}
            onChange={kind.onChange}
          />
          {(kind.value === 'partner' || endDate.value !== null) && (
            <EndDateField value={endDate.value} onChange={endDate.onChange} />
          )}
          <ChoiceField
            label={t('members.account.role')}
            hint={t(`members.account.roleHints.${role.value}`)}
            options={ROLES}
            getOptionLabel={(option) => t(`common.roles.${option}`)}
            value={role.value}
            onChange={role.onChange}
          />
        </Column>
      </Card>
    </>
  );
}
