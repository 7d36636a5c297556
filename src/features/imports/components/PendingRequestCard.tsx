import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/theme/theme';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme/tokens';

export interface PendingRequestCardProps {
  title: string;
  /** Replaces the note on how long a large file takes. */
  subtitle?: string;
  onCancel?: () => void;
  children?: ReactNode;
}

/** Replaces a screen's main button during a request that can take up to `BULK_TIMEOUT_MS`. */
export function PendingRequestCard({ title, subtitle, onCancel, children }: PendingRequestCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Card>
      <Row>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Column gap="none" isFlexible>
          <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {title}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {subtitle ?? t('imports.pending.durationHint')}
          </Text>
        </Column>
        {onCancel && <IconButton icon="close" label={t('common.cancel')} onPress={onCancel} />}
      </Row>
      {children}
    </Card>
  );
}
