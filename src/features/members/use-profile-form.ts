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

  const { defaultValues, dirtyFields } = formState;

  /** An untouched field stays out of the request, so that it cannot undo what an import or another phone saved. */
  function buildChanges({
    name,
    phone,
    birthday,
    isBirthdayHidden,
    photoFileId,
  }: ProfileValues): ProfileChanges {
    const isBirthdayChanged =
      birthday?.day !== defaultValues?.birthday?.day || birthday?.month !== defaultValues?.birthday?.month;
    return {
      ...extraChanges,
      // Saving a name is what completes a new profile.
      name: dirtyFields.name || !user.isProfileComplete ? name : undefined,
      phone: dirtyFields.phone ? normalizePhone(phone) : undefined,
      birthdayDay: isBirthdayChanged ? (birthday?.day ?? null) : undefined,
      birthdayMonth: isBirthdayChanged ? (birthday?.month ?? null) : undefined,
      isBirthdayHidden: dirtyFields.isBirthdayHidden ? isBirthdayHidden : undefined,
      photoFileId: uploads.fileIds[0] ?? (dirtyFields.photoFileId ? photoFileId : undefined),
    };
  }

  function saveValues(values: ProfileValues, onSuccess?: () => void) {
    if (uploads.checkComplete()) {
      saveProfile.submitRequest(buildChanges(values), { onSuccess });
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
