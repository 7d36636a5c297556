import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { Header } from '@/components/layout/Header';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Avatar } from '@/components/media/Avatar';
import { FormSkeleton } from '@/components/states/Skeleton';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useMember } from '@/features/members/queries';
import type { ScreenProps } from '@/lib/screen-types';
import type { User } from '@/stores/session-store';
import { BalanceBreakdown } from '../components/BalanceBreakdown';
import { MemberPointHistory } from '../components/MemberPointHistory';
import { DIRECTIONS, useAdjustmentForm } from '../use-adjustment-form';

function AdjustmentForm({ member }: { member: User }) {
  const { t } = useTranslation();
  const { control, direction, change, isSaving, save } = useAdjustmentForm(member);
  const options = DIRECTIONS.map((value) => ({ value, label: t(`points.directions.${value}`) }));

  return (
    <Screen
      header={<Header title={t('points.adjustTitle')} />}
      footer={<Button label={t(`points.adjustActions.${direction}`)} isLoading={isSaving} onPress={save} />}
    >
      <ScrollContent gap="lg">
        <RowGroup>
          <ListRow leading={<Avatar person={member} />} title={member.name} subtitle={member.email} />
        </RowGroup>
        <Controller
          control={control}
          name="direction"
          render={({ field }) => (
            <SegmentedControl options={options} value={field.value} onChange={field.onChange} />
          )}
        />
        <FormTextField
          control={control}
          name="amount"
          label={t('points.amount')}
          placeholder={t('points.amountPlaceholder')}
          integerRange={{ min: 1, max: LIMITS.pointAmount }}
        />
        <FormTextField
          control={control}
          name="note"
          label={t('points.note')}
          placeholder={t('points.notePlaceholder')}
          hint={t('points.noteHint')}
          characterLimit={LIMITS.noteLength}
        />
        <BalanceBreakdown
          balance={member.pointBalance}
          change={change}
          labels={{
            balance: t('points.currentBalance'),
            change: t('points.adjustment'),
            result: t('points.newBalance'),
          }}
        />
        {change < 0 && member.pointBalance + change < 0 && (
          <Notice tone="warning" icon="warning" message={t('points.negativeBalance')} />
        )}
        <MemberPointHistory userId={member.id} />
      </ScrollContent>
    </Screen>
  );
}

export function PointAdjustmentScreen({ route }: ScreenProps<'PointAdjustment'>) {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('points.adjustTitle')}
      query={useMember(route.params.userId)}
      skeleton={<FormSkeleton />}
    >
      {(member) => <AdjustmentForm member={member} />}
    </QueryScreen>
  );
}
