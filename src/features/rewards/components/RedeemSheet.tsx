import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import type { StoreItem } from '@/api/rewards.api';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { BalanceBreakdown } from '@/features/points/components/BalanceBreakdown';
import { findUnavailableReason, formatStock } from '../availability';
import type { RedeemFlow } from '../use-redeem-flow';
import { NoteBubble } from './NoteBubble';
import { RewardSummary } from './RewardSummary';
import { SheetButtons } from './SheetButtons';

export interface RedeemSheetProps {
  item: StoreItem;
  balance: number;
  flow: RedeemFlow;
}

function RedeemForm({ item, balance, flow }: RedeemSheetProps) {
  const { t } = useTranslation();
  const unavailableReason = findUnavailableReason(item, balance);

  const costMessage =
    item.cost === flow.seenCost
      ? undefined
      : t('rewards.costChanged', {
          previousCost: flow.seenCost,
          points: t('common.pointCount', { count: item.cost }),
        });
  const costNotice = costMessage && <Notice tone="warning" icon="pricetag" message={costMessage} />;

  if (unavailableReason) {
    return (
      <>
        {costNotice}
        <Notice tone="danger" icon="alert-circle" message={unavailableReason} />
        {!costNotice && <Text tone="secondary">{t('rewards.notCharged')}</Text>}
        <Button variant="secondary" label={t('common.close')} onPress={flow.close} />
      </>
    );
  }
  return (
    <>
      {costNotice ??
        (flow.conflictMessage && <Notice tone="danger" icon="alert-circle" message={flow.conflictMessage} />)}
      <BalanceBreakdown
        balance={balance}
        change={-item.cost}
        labels={{ balance: t('points.balance'), change: t('rewards.cost'), result: t('rewards.leftAfter') }}
      />
      <FormTextField
        control={flow.control}
        name="note"
        label={t('rewards.memberNote')}
        placeholder={t('rewards.memberNotePlaceholder')}
        isOptional
        characterLimit={LIMITS.noteLength}
        readOnly={flow.isPending}
      />
      <SheetButtons
        label={t('common.confirm')}
        isLoading={flow.isPending}
        onPress={flow.confirm}
        onCancel={flow.close}
      />
    </>
  );
}

export function RedeemSheet(props: RedeemSheetProps) {
  const { t } = useTranslation();
  const { item, flow } = props;
  return (
    <Sheet isOpen={flow.isOpen} title={t('rewards.confirmTitle')} onClose={flow.close}>
      {flow.unconfirmedInput && (
        <Notice tone="warning" icon="cloud-offline" message={t('rewards.unconfirmed')} />
      )}
      <RewardSummary image={item.image} name={item.name} caption={formatStock(item.stock)} />
      {flow.unconfirmedInput?.memberNote ? <NoteBubble text={flow.unconfirmedInput.memberNote} /> : null}
      {/* The reloaded stock and balance may already include an unconfirmed redemption, so they do not block its retry. */}
      {flow.unconfirmedInput ? (
        <Button label={t('common.tryAgain')} isLoading={flow.isPending} onPress={flow.confirm} />
      ) : (
        <RedeemForm {...props} />
      )}
    </Sheet>
  );
}
