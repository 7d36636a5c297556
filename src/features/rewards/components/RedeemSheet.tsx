import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import type { RedemptionInput, StoreItem } from '@/api/rewards.api';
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

function CostChangeNotice({ item, flow }: Omit<RedeemSheetProps, 'balance'>) {
  const { t } = useTranslation();
  const points = t('common.pointCount', { count: item.cost });
  return (
    <Notice
      tone="warning"
      icon="pricetag"
      message={t('rewards.costChanged', { previousCost: flow.seenCost, points })}
    />
  );
}

function RedeemForm({ item, balance, flow }: RedeemSheetProps) {
  const { t } = useTranslation();
  return (
    <>
      <RewardSummary image={item.image} name={item.name} caption={formatStock(item.stock)} />
      {item.cost === flow.seenCost ? (
        flow.conflictMessage && <Notice tone="danger" icon="alert-circle" message={flow.conflictMessage} />
      ) : (
        <CostChangeNotice item={item} flow={flow} />
      )}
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

function UnavailableItem({ item, flow, reason }: Omit<RedeemSheetProps, 'balance'> & { reason: string }) {
  const { t } = useTranslation();
  return (
    <>
      <RewardSummary
        image={item.image}
        name={item.name}
        caption={t('common.pointCount', { count: item.cost })}
      />
      <Notice tone="danger" icon="alert-circle" message={reason} />
      {item.cost === flow.seenCost ? (
        <Text tone="secondary">{t('rewards.notCharged')}</Text>
      ) : (
        <CostChangeNotice item={item} flow={flow} />
      )}
      <Button variant="secondary" label={t('common.close')} onPress={flow.close} />
    </>
  );
}

function UnconfirmedRequest({
  item,
  flow,
  input,
}: Omit<RedeemSheetProps, 'balance'> & { input: RedemptionInput }) {
  const { t } = useTranslation();
  return (
    <>
      <RewardSummary
        image={item.image}
        name={item.name}
        caption={t('common.pointCount', { count: input.expectedCost })}
      />
      {input.memberNote ? <NoteBubble text={input.memberNote} /> : null}
      <Notice tone="warning" icon="cloud-offline" message={t('rewards.unconfirmed')} />
      <SheetButtons
        label={t('common.tryAgain')}
        isLoading={flow.isPending}
        onPress={flow.confirm}
        onCancel={flow.close}
        cancelLabel={t('common.close')}
      />
    </>
  );
}

export function RedeemSheet({ item, balance, flow }: RedeemSheetProps) {
  const { t } = useTranslation();
  const unavailableReason = findUnavailableReason(item, balance);

  function buildContent() {
    // The reloaded stock and balance may already include an unconfirmed redemption, so they do not block its retry.
    if (flow.unconfirmedInput) {
      return {
        title: t('rewards.unconfirmedTitle'),
        children: <UnconfirmedRequest item={item} flow={flow} input={flow.unconfirmedInput} />,
      };
    }
    if (unavailableReason) {
      return {
        title: t('rewards.unavailableTitle'),
        children: <UnavailableItem item={item} flow={flow} reason={unavailableReason} />,
      };
    }
    return {
      title: t('rewards.confirmTitle'),
      children: <RedeemForm item={item} balance={balance} flow={flow} />,
    };
  }

  return <Sheet isOpen={flow.isOpen} onClose={flow.close} {...buildContent()} />;
}
