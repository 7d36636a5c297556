import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AuditEvent } from '@/api/audit.api';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDay, formatTime, joinCaption } from '@/lib/format';
import { spacing } from '@/theme/tokens';
import { getEventAppearance } from '../categories';
import { getSentenceParts } from '../sentences';

export interface AuditEventRowProps {
  event: AuditEvent;
  isFirstOfDay: boolean;
}

export function AuditEventRow({ event, isFirstOfDay }: AuditEventRowProps) {
  const { t } = useTranslation();
  const { icon, tone } = getEventAppearance(event);
  return (
    <Column style={styles.row}>
      {isFirstOfDay && (
        <Text role="heading" variant="overline" tone="muted" style={styles.day}>
          {formatDay(event.createdAt)}
        </Text>
      )}
      <Row align="flex-start">
        <IconCircle name={icon} tone={tone} size={36} />
        <Column gap="xs" isFlexible>
          <Text tone="secondary">
            {getSentenceParts(event).map(({ text, isEmphasized }, index) =>
              isEmphasized ? (
                <Text key={index} variant="label">
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
          <Text variant="caption" tone="muted">
            {joinCaption([
              formatTime(event.createdAt),
              'contentKind' in event.details
                ? t(`audit.contentKinds.${event.details.contentKind}`)
                : t(`audit.categories.${event.category}`, ''),
              !event.actor && t('audit.automatic'),
            ])}
          </Text>
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  day: { paddingTop: spacing.xs },
});
