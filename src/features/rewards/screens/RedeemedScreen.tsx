import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/lib/screen-types';
import { MOTION_DURATION_MS, spacing } from '@/theme/tokens';
import { RedemptionCard } from '../components/RedemptionCard';

export function RedeemedScreen({ route }: ScreenProps<'Redeemed'>) {
  const { redemption } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const points = t('common.pointCount', { count: redemption.pointBalance });

  return (
    <Screen
      header={<Header title={t('rewards.redeemedHeader')} />}
      footer={
        <>
          <Button
            label={t('rewards.backToStore')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Store' }, { pop: true })}
          />
          <Button
            isCompact
            variant="ghost"
            label={t('rewards.myRedemptions')}
            onPress={() => navigation.dispatch(StackActions.replace('Redemptions'))}
          />
        </>
      }
    >
      <ScrollContent gap="xl">
        <Column align="center" style={styles.summary}>
          <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)}>
            <IconCircle name="checkmark-circle" tone="success" size={88} />
          </Animated.View>
          <Text role="heading" variant="title" isCentered>
            {t('rewards.redeemedTitle')}
          </Text>
          <Text tone="secondary" isCentered>
            {t('rewards.redeemedMessage')}
          </Text>
          <Chip tone="points" icon="sparkles" label={t('rewards.pointsLeft', { points })} />
        </Column>
        <RedemptionCard redemption={redemption} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: spacing.lg, paddingHorizontal: spacing.xl } });
