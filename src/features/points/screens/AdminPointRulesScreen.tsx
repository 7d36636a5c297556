import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PointRule } from '@/api/points.api';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { QueryState } from '@/components/states/QueryState';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AdminHeader } from '@/features/shell/components/MainHeader';
import { formatSignedNumber } from '@/lib/format';
import { useIsTextLarge } from '@/theme/font-scale';
import { usePointRules } from '../queries';
import { REASON_APPEARANCE } from '../reasons';

function PointRuleRow({ rule }: { rule: PointRule }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  return (
    <ListRow
      {...REASON_APPEARANCE[rule.reason]}
      title={t(`points.reasons.${rule.reason}`)}
      subtitle={
        rule.dailyCap === null ? t('points.noDailyCap') : t('points.dailyCap', { count: rule.dailyCap })
      }
      trailing={
        <Row gap="sm">
          {rule.amount === 0 ? (
            <Chip label={t('points.ruleOff')} />
          ) : (
            <Chip tone="points" icon="sparkles" label={formatSignedNumber(rule.amount)} />
          )}
          {!isTextLarge && <Icon name="chevron-forward" size={18} tone="muted" />}
        </Row>
      }
      onPress={() => navigation.navigate('PointRuleEditor', { rule })}
    />
  );
}

export function AdminPointRulesScreen() {
  const { t } = useTranslation();
  const rulesQuery = usePointRules();
  return (
    <Screen header={<AdminHeader title={t('shell.adminSections.AdminPointRules')} />}>
      <ScrollContent queries={[rulesQuery]}>
        <QueryState query={rulesQuery}>
          {(rules) => (
            <>
              <RowGroup>
                {rules.map((rule) => (
                  <PointRuleRow key={rule.reason} rule={rule} />
                ))}
              </RowGroup>
              <Text variant="caption" tone="muted">
                {t('points.rulesHint')}
              </Text>
            </>
          )}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
