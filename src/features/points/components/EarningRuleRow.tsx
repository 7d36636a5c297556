import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemberPointRule } from '@/api/points.api';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/theme/tokens';
import { REASON_APPEARANCE } from '../reasons';

export function EarningRuleRow({
  rule: { reason, amount, dailyCap, remainingCount },
}: {
  rule: MemberPointRule;
}) {
  const { t } = useTranslation();
  const appearance = REASON_APPEARANCE[reason];
  const rowProps = {
    ...appearance,
    title: t(`points.actions.${reason}`),
    trailing: <Chip tone="points" label={t('common.pointsEarned', { count: amount })} />,
  };
  if (dailyCap === null || remainingCount === null) {
    return <ListRow {...rowProps} />;
  }

  const capText =
    remainingCount === 0 ? t('points.capReached') : t('points.remaining', { remainingCount, dailyCap });
  return (
    <View>
      <ListRow {...rowProps} subtitle={capText} />
      <View style={styles.progress}>
        <ProgressBar percent={(remainingCount / dailyCap) * 100} label={capText} tone={appearance.tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg } });
