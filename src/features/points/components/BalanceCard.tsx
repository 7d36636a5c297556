import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatNumber } from '@/lib/format';
import { applyOpacity } from '@/theme/colors';
import { createThemedStyles, useColors } from '@/theme/theme';
import { COMPACT_FONT_SCALE_LIMIT, radii, sizes, spacing } from '@/theme/tokens';
import { usePointBalance } from '../queries';

const ACTION_HEIGHT = 36;

export interface BalanceActionProps {
  icon: IconName;
  iconTone?: 'onFill' | 'gold';
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function BalanceAction({
  icon,
  iconTone = 'onFill',
  label,
  accessibilityLabel = label,
  onPress,
}: BalanceActionProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={(sizes.touchTarget - ACTION_HEIGHT) / 2}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Icon name={icon} size={15} tone={iconTone} />
      <Text variant="label" tone="onFill" style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface BalanceCardProps {
  onOpenHistory?: () => void;
  /** `BalanceAction`s below the balance. */
  children?: ReactNode;
}

export function BalanceCard({ onOpenHistory, children }: BalanceCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const balance = usePointBalance();
  const Container = onOpenHistory ? Touchable : View;

  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Row gap="sm" justify="space-between" isWrapping>
        <Container
          accessible
          aria-label={
            onOpenHistory && t('points.openHistory', { balance: t('common.pointCount', { count: balance }) })
          }
          onPress={onOpenHistory}
          style={styles.balance}
        >
          <Text variant="overline" tone="onFill">
            {t('points.balance')}
          </Text>
          <Row gap="sm" align="baseline" isWrapping>
            <Text variant="figure" tone="onFill" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {formatNumber(balance)}
            </Text>
            <Row gap="xs">
              <Text tone="onFill">{t('points.unit', { count: Math.abs(balance) })}</Text>
              {onOpenHistory && <Icon name="chevron-forward" size={15} tone="onFill" />}
            </Row>
          </Row>
        </Container>
        <BalanceAction
          icon="sparkles"
          iconTone="gold"
          label={t('points.earn')}
          accessibilityLabel={t('points.howToEarn')}
          onPress={() => navigation.navigate('EarnPoints')}
        />
      </Row>
      {children && (
        <Row gap="sm" isWrapping>
          {children}
        </Row>
      )}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radii.card },
  balance: { gap: 2, maxWidth: '100%' },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: ACTION_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.mediaBackground, 0.2),
  },
  actionLabel: { flexShrink: 1, fontSize: 13 },
}));
