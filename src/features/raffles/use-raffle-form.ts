import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Audience } from '@/api/audience.api';
import type { AdminRaffle } from '@/api/raffles.api';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { confirmAudience, getAudience } from '@/features/content/audience';
import { getDefaultDeadline } from '@/features/content/components/DeadlineField';
import { showTimeError } from '@/features/content/show-time-error';
import { useAudienceChanges } from '@/features/content/use-audience-changes';
import { useUploads } from '@/features/media/use-uploads';
import { showToast } from '@/lib/toast';
import { useSaveRaffle } from './queries';

interface RaffleFormValues {
  title: string;
  prize: string;
  rules: string;
  drawAt: Date;
  audience: Audience;
  shouldNotify: boolean;
}

function getInitialValues(raffle: AdminRaffle | undefined): RaffleFormValues {
  return {
    title: raffle?.title ?? '',
    prize: raffle?.prize ?? '',
    rules: raffle?.rules ?? '',
    drawAt: raffle ? new Date(raffle.drawAt) : getDefaultDeadline(),
    audience: getAudience(raffle),
    shouldNotify: true,
  };
}

export function useRaffleForm(raffle: AdminRaffle | undefined) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: getInitialValues(raffle) });
  const uploads = useUploads(raffle?.image ? [raffle.image] : []);
  const leaveScreen = useDiscardGuard(formState.isDirty || uploads.isDirty);
  const getAudienceChanges = useAudienceChanges(raffle);
  const saveRaffle = useSaveRaffle(raffle?.id);

  function finishEditing() {
    showToast('success', t(raffle ? 'common.saved' : 'raffles.published'));
    leaveScreen();
  }

  async function submitValues({ audience, drawAt, ...fields }: RaffleFormValues) {
    if (uploads.checkComplete() && (await confirmAudience(audience, raffle))) {
      saveRaffle.submitRequest(
        {
          ...fields,
          ...getAudienceChanges(audience),
          drawAt: drawAt.toISOString(),
          imageFileId: uploads.fileIds[0] ?? null,
        },
        { onSuccess: finishEditing },
      );
    }
  }

  return {
    control,
    uploads,
    isSaving: saveRaffle.isPending,
    submitForm: handleSubmit(submitValues, (errors) => showTimeError(errors.drawAt)),
  };
}
