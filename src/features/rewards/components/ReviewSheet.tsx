import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/api/limits';
import { FormTextField } from '@/components/forms/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { joinCaption } from '@/lib/format';
import type { ReviewFlow } from '../use-review-flow';
import { RewardSummary } from './RewardSummary';
import { SheetButtons } from './SheetButtons';

export function ReviewSheet({ flow }: { flow: ReviewFlow }) {
  const { t } = useTranslation();
  if (!flow.review) {
    return null;
  }
  const { redemption, action } = flow.review;
  const { name } = redemption.member;
  const points = t('common.pointCount', { count: redemption.cost });

  return (
    <Sheet isOpen={flow.isOpen} title={t(`rewards.queue.questions.${action}`)} onClose={flow.close}>
      <RewardSummary
        image={redemption.itemImage}
        name={redemption.itemName}
        caption={joinCaption([name, points])}
      />
      <Text tone="secondary">{t(`rewards.queue.consequences.${action}`, { name, points })}</Text>
      <FormTextField
        control={flow.control}
        name="note"
        label={t('rewards.queue.note')}
        placeholder={t(`rewards.queue.notePlaceholders.${action}`)}
        isOptional
        multiline
        characterLimit={LIMITS.noteLength}
      />
      <SheetButtons
        label={t(`rewards.queue.actions.${action}`)}
        variant={action === 'reject' ? 'danger' : 'primary'}
        isLoading={flow.isPending}
        onPress={flow.confirm}
        onCancel={flow.close}
      />
    </Sheet>
  );
}
