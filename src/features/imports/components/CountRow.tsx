import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format';

export interface CountRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'onPress'
> {
  count: number;
}

export function CountRow({ count, ...rowProps }: CountRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Row gap="xs">
          <Text variant="section" tone={count > 0 ? 'text' : 'muted'}>
            {formatNumber(count)}
          </Text>
          {rowProps.onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
        </Row>
      }
    />
  );
}
