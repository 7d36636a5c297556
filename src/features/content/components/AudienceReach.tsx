import { useTranslation } from 'react-i18next';
import type { Audience } from '@/api/audience.api';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatAudienceSize } from '../audience';
import { useAudienceSize } from '../queries';

export function AudienceReach({ audience }: { audience: Audience }) {
  const { t } = useTranslation();
  const { data: size, isError } = useAudienceSize(audience);
  const tone = size?.memberCount === 0 ? 'warning' : 'secondary';
  return (
    <Row gap="sm" aria-live="polite">
      <Icon name="people" size={16} tone={tone} />
      <Text variant="caption" tone={tone} style={{ flex: 1 }}>
        {size ? formatAudienceSize(size) : t(isError ? 'content.countFailed' : 'content.counting')}
      </Text>
    </Row>
  );
}
