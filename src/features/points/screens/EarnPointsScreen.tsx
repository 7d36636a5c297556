import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MemberPointRule } from '@/api/points.api';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryState } from '@/components/states/QueryState';
import { StateView } from '@/components/states/StateView';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { EarningRuleRow } from '../components/EarningRuleRow';
import { useMemberPointRules } from '../queries';

function RuleSection({ title, rules }: { title: string; rules: MemberPointRule[] }) {
  if (rules.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {rules.map((rule) => (
          <EarningRuleRow key={rule.reason} rule={rule} />
        ))}
      </RowGroup>
    </>
  );
}

function EarningRules({ rules }: { rules: MemberPointRule[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (rules.length === 0) {
    return (
      <StateView
        icon="pause"
        title={t('points.earningPausedTitle')}
        message={t('points.earningPausedMessage')}
        action={{
          label: t('rewards.browseRewards'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Store' }, { pop: true }),
        }}
      />
    );
  }
  return (
    <>
      <RuleSection title={t('points.cappedRules')} rules={rules.filter((rule) => rule.dailyCap !== null)} />
      <RuleSection title={t('points.uncappedRules')} rules={rules.filter((rule) => rule.dailyCap === null)} />
      <Text variant="caption" tone="muted">
        {t('points.earningNotes')}
      </Text>
    </>
  );
}

export function EarnPointsScreen() {
  const { t } = useTranslation();
  const rulesQuery = useMemberPointRules();
  return (
    <Screen header={<Header title={t('points.howToEarn')} />}>
      <ScrollContent queries={[rulesQuery]}>
        <QueryState query={rulesQuery}>
          {(rules) => <EarningRules rules={rules.filter((rule) => rule.amount > 0)} />}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
