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
  // Equal times cannot be saved. They stay on screen, so that a change of either field completes the edit.
  const [invalidEdit, setInvalidEdit] = useState<{ field: TimeField; hours: QuietHours } | null>(null);
  const shownHours = invalidEdit?.hours ?? quietHours;

  function changeTime(field: TimeField, value: Date) {
    const hours = { ...shownHours, [field]: dayjs(value).format('HH:mm') };
    const isValid = hours.startTime !== hours.endTime;
    setInvalidEdit(isValid ? null : { field, hours });
    if (isValid) {
      onChange(hours);
    }
  }

  function changeEnabled(isEnabled: boolean) {
    setInvalidEdit(null);
    onChange({ ...quietHours, isEnabled });
  }

  function renderTimeField(field: TimeField, label: string) {
    return (
      <Column isFlexible>
        <DateTimeField
          mode="time"
          label={label}
          value={parseTimeOfDay(shownHours[field])}
          error={invalidEdit?.field === field ? t('notifications.quietHours.sameTime') : undefined}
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
        onChange={changeEnabled}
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
