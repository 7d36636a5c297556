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
  label: string;
  onPress: () => void;
}

export function BalanceAction({ icon, label, onPress }: BalanceActionProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      hitSlop={(sizes.touchTarget - ACTION_HEIGHT) / 2}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Icon name={icon} size={15} tone="onFill" />
      <Text variant="label" tone="onFill" style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface BalanceCardProps {
  onOpenHistory?: () => void;
  /** `BalanceAction`s before "How to earn points". */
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
      <Container
        accessible
        aria-label={
          onOpenHistory && t('points.openHistory', { balance: t('common.pointCount', { count: balance }) })
        }
        onPress={onOpenHistory}
        style={styles.summary}
      >
        <View style={styles.balance}>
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
        </View>
        <View style={styles.badge}>
          <Icon name="sparkles" size={24} tone="gold" />
        </View>
      </Container>
      <Row gap="sm" isWrapping>
        {children}
        <BalanceAction
          icon="help-circle-outline"
          label={t('points.howToEarn')}
          onPress={() => navigation.navigate('EarnPoints')}
        />
      </Row>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.lg, padding: 18, borderRadius: radii.card },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  balance: { flex: 1, gap: 2 },
  badge: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: applyOpacity(colors.onFill, 0.2) },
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
