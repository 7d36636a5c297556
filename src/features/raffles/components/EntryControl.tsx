import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Raffle } from '@/api/raffles.api';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { createThemedStyles, useColors } from '@/theme/theme';
import { radii, sizes, spacing } from '@/theme/tokens';
import { useEnterRaffle, useIsDrawing } from '../queries';

function StatusPill({ label, tone, leading }: { label: string; tone: Tone; leading: ReactNode }) {
  const styles = useStyles();
  return (
    <Row accessible aria-live="polite" gap="sm" justify="center" style={styles.pill}>
      {leading}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

/** The "Enter" button of an open raffle, and the states that replace it. */
export function EntryControl({ raffle }: { raffle: Raffle }) {
  const { t } = useTranslation();
  const colors = useColors();
  const enterRaffle = useEnterRaffle(raffle.id);
  const isDrawing = useIsDrawing(raffle);

  if (isDrawing) {
    return (
      <StatusPill
        tone="accent"
        label={t('raffles.drawing')}
        leading={<ActivityIndicator aria-hidden color={colors.accent} />}
      />
    );
  }
  if (raffle.isEntered) {
    return (
      <StatusPill
        tone="success"
        label={t('raffles.entered')}
        leading={<Icon name="checkmark-circle" size={18} tone="success" />}
      />
    );
  }
  const label =
    raffle.entryPoints > 0 ? t('raffles.enterForPoints', { count: raffle.entryPoints }) : t('raffles.enter');
  return (
    <Button
      label={label}
      accessibilityLabel={t('raffles.actionFor', { action: label, title: raffle.title })}
      isLoading={enterRaffle.isPending}
      onPress={() => enterRaffle.submitRequest()}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.glassBorder,
  },
  label: { flexShrink: 1 },
}));
