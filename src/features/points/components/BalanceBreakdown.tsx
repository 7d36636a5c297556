import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatNumber, formatSignedNumber } from '@/lib/format';

export interface BalanceBreakdownProps {
  balance: number;
  change: number;
  labels: { balance: string; change: string; result: string };
}

/** A balance before and after a change that is about to be confirmed. */
export function BalanceBreakdown({ balance, change, labels }: BalanceBreakdownProps) {
  const { t } = useTranslation();
  const result = balance + change;
  return (
    <Card>
      <Row accessible justify="space-between" isWrapping>
        <Text tone="secondary">{labels.balance}</Text>
        <Text>{formatNumber(balance)}</Text>
      </Row>
      <Row accessible justify="space-between" isWrapping>
        <Text tone="secondary">{labels.change}</Text>
        <Text>{formatSignedNumber(change)}</Text>
      </Row>
      <Divider />
      <Row accessible justify="space-between" isWrapping>
        <Text variant="label">{labels.result}</Text>
        <Text variant="label" tone={result < 0 ? 'danger' : 'points'}>
          {t('common.pointCount', { count: result })}
        </Text>
      </Row>
    </Card>
  );
}
