import { useForm } from 'react-hook-form';
import type { ProfileChanges } from '@/api/members.api';
import { useUploads } from '@/features/media/use-uploads';
import { useCurrentUser } from '@/stores/current-user';
import { getBirthday, type Birthday } from './birthday';
import { normalizePhone } from './contact-fields';
import { useSaveProfile } from './queries';

interface ProfileValues {
  name: string;
  phone: string;
  birthday: Birthday | null;
  isBirthdayHidden: boolean;
  /** The stored photo, until it is removed. A new upload takes precedence. */
  photoFileId: string | null;
}

export type ProfileForm = ReturnType<typeof useProfileForm>;

/** `extraChanges` are saved together with the form's values. */
export function useProfileForm(extraChanges?: ProfileChanges) {
  const user = useCurrentUser();
  const uploads = useUploads();
  const saveProfile = useSaveProfile();
  const { control, handleSubmit, formState } = useForm<ProfileValues>({
    defaultValues: {
      name: user.name,
      phone: user.phone ?? '',
      birthday: getBirthday(user),
      isBirthdayHidden: user.isBirthdayHidden,
      photoFileId: user.photoFileId,
    },
  });

  function saveValues({ birthday, phone, photoFileId, ...values }: ProfileValues, onSuccess?: () => void) {
    if (uploads.checkComplete()) {
      const changes = {
        ...values,
        ...extraChanges,
        phone: normalizePhone(phone),
        birthdayDay: birthday?.day ?? null,
        birthdayMonth: birthday?.month ?? null,
        photoFileId: uploads.fileIds[0] ?? photoFileId,
      };
      saveProfile.submitRequest(changes, { onSuccess });
    }
  }

  return {
    control,
    uploads,
    isDirty: formState.isDirty || uploads.isDirty,
    isSaving: saveProfile.isPending,
    submitForm: (onSuccess?: () => void) => handleSubmit((values) => saveValues(values, onSuccess))(),
  };
}
