import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ScreenProps } from '@/lib/screen-types';
import { showToast } from '@/lib/toast';
import { useUpdatePointRule } from '../queries';
import { REASON_APPEARANCE } from '../reasons';

interface RuleFormValues {
  amount: string;
  hasDailyCap: boolean;
  dailyCap: string;
}

export function PointRuleEditorScreen({ route }: ScreenProps<'PointRuleEditor'>) {
  const { rule } = route.params;
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm<RuleFormValues>({
    defaultValues: {
      amount: String(rule.amount),
      hasDailyCap: rule.dailyCap !== null,
      dailyCap: String(rule.dailyCap ?? ''),
    },
  });
  const [amount, hasDailyCap, dailyCap] = useWatch({ control, name: ['amount', 'hasDailyCap', 'dailyCap'] });
  const dailyMaximum = Number(amount) * Number(dailyCap);
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const updateRule = useUpdatePointRule();

  function submitForm(values: RuleFormValues) {
    updateRule.submitRequest(
      {
        reason: rule.reason,
        amount: Number(values.amount),
        dailyCap: values.hasDailyCap ? Number(values.dailyCap) : null,
      },
      {
        onSuccess() {
          showToast('success', t('common.saved'));
          leaveScreen();
        },
      },
    );
  }

  return (
    <Screen
      header={<Header title={t(`points.reasons.${rule.reason}`)} />}
      footer={
        <Button
          label={t('common.saveChanges')}
          isLoading={updateRule.isPending}
          onPress={handleSubmit(submitForm)}
        />
      }
    >
      <ScrollContent gap="xl">
        <RowGroup>
          <ListRow
            {...REASON_APPEARANCE[rule.reason]}
            title={t(`points.actions.${rule.reason}`)}
            subtitle={t('points.rulesHint')}
          />
        </RowGroup>
        <FormTextField
          control={control}
          name="amount"
          label={t('points.ruleAmount')}
          hint={t('points.ruleAmountHint')}
          integerRange={{ min: 0, max: LIMITS.pointAmount }}
        />
        <Controller
          control={control}
          name="hasDailyCap"
          render={({ field }) => (
            <RowGroup>
              <SwitchRow
                icon="speedometer"
                title={t('points.limitDaily')}
                subtitle={t('points.limitDailyHint')}
                value={field.value}
                onChange={field.onChange}
              />
            </RowGroup>
          )}
        />
        {hasDailyCap && (
          <FormTextField
            control={control}
            name="dailyCap"
            label={t('points.ruleCap')}
            integerRange={{ min: 1, max: LIMITS.pointAmount }}
          />
        )}
        {hasDailyCap && dailyMaximum > 0 && (
          <Notice tone="points" icon="sparkles" message={t('points.dailyMaximum', { count: dailyMaximum })} />
        )}
      </ScrollContent>
    </Screen>
  );
}
