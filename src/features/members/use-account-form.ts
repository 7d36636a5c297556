import { useForm } from 'react-hook-form';
import { getErrorMessage } from '@/api/api-error';
import type { Invitation } from '@/api/members.api';
import type { SubmitCallbacks } from '@/api/use-api-mutation';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { showToast } from '@/lib/toast';
import type { User } from '@/stores/session-store';
import { isDuplicateEmailError } from './queries';

export type AccountValues = Required<Invitation>;

/** The form with which a super admin invites a member or edits their account. */
export function useAccountForm(defaultValues: AccountValues, getSuccessMessage: (member: User) => string) {
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues });
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const submitCallbacks: SubmitCallbacks<User> = {
    onSuccess(member) {
      showToast('success', getSuccessMessage(member));
      leaveScreen();
    },
    onError(error) {
      if (isDuplicateEmailError(error)) {
        setError('email', { message: getErrorMessage(error) }, { shouldFocus: true });
      }
    },
  };

  return { control, handleSubmit, dirtyFields: formState.dirtyFields, submitCallbacks };
}
