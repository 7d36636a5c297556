import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Audience } from '@/api/audience.api';
import type { AdminRaffle, RaffleInput } from '@/api/raffles.api';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { confirmAudience, getAudience } from '@/features/content/audience';
import { getDefaultDeadline } from '@/features/content/components/DeadlineField';
import { showTimeError } from '@/features/content/show-time-error';
import { useChangedFields } from '@/features/content/use-changed-fields';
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

function buildRaffleInput(
  { audience, drawAt, ...fields }: RaffleFormValues,
  imageFileId: string | undefined,
): RaffleInput {
  return { ...fields, ...audience, drawAt: drawAt.toISOString(), imageFileId: imageFileId ?? null };
}

export function useRaffleForm(raffle: AdminRaffle | undefined) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: getInitialValues(raffle) });
  const uploads = useUploads(raffle?.image ? [raffle.image] : []);
  const leaveScreen = useDiscardGuard(formState.isDirty || uploads.isDirty);
  const getChangedFields = useChangedFields(
    buildRaffleInput(getInitialValues(raffle), raffle?.image?.fileId),
  );
  const saveRaffle = useSaveRaffle(raffle?.id, getChangedFields);

  function finishEditing() {
    showToast('success', t(raffle ? 'common.saved' : 'raffles.published'));
    leaveScreen();
  }

  async function submitValues(values: RaffleFormValues) {
    if (uploads.checkComplete() && (await confirmAudience(values.audience, raffle))) {
      saveRaffle.submitRequest(buildRaffleInput(values, uploads.fileIds[0]), { onSuccess: finishEditing });
    }
  }

  return {
    control,
    uploads,
    isSaving: saveRaffle.isPending,
    submitForm: handleSubmit(submitValues, (errors) => showTimeError(errors.drawAt)),
  };
}
