import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { QuietHours } from '@/api/notifications.api';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

type TimeField = 'startTime' | 'endTime';

function parseTimeOfDay(time: string): Date {
  return dayjs(`${dayjs().format('YYYY-MM-DD')}T${time}`).toDate();
}

export interface QuietHoursCardProps {
  quietHours: QuietHours;
  onChange: (quietHours: QuietHours) => void;
}

export function QuietHoursCard({ quietHours, onChange }: QuietHoursCardProps) {
  const { t } = useTranslation();
  const [invalidField, setInvalidField] = useState<TimeField | null>(null);

  function changeTime(field: TimeField, value: Date) {
    const changedHours = { ...quietHours, [field]: dayjs(value).format('HH:mm') };
    const isValid = changedHours.startTime !== changedHours.endTime;
    setInvalidField(isValid ? null : field);
    if (isValid) {
      onChange(changedHours);
    }
  }

  function renderTimeField(field: TimeField, label: string) {
    return (
      <Column isFlexible>
        <DateTimeField
          mode="time"
          label={label}
          value={parseTimeOfDay(quietHours[field])}
          error={invalidField === field ? t('notifications.quietHours.sameTime') : undefined}
          onChange={(value) => changeTime(field, value)}
        />
      </Column>
    );
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="moon"
        title={t('notifications.quietHours.title')}
        subtitle={t('notifications.quietHours.description')}
        value={quietHours.isEnabled}
        onChange={(isEnabled) => onChange({ ...quietHours, isEnabled })}
      />
      {quietHours.isEnabled && (
        <Column style={styles.times}>
          <Row isStackedForLargeText gap="lg" align="flex-start">
            {renderTimeField('startTime', t('notifications.quietHours.start'))}
            {renderTimeField('endTime', t('notifications.quietHours.end'))}
          </Row>
          <Text variant="caption" tone="muted">
            {t('notifications.quietHours.note')}
          </Text>
        </Column>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ times: { padding: spacing.lg } });
