import type { FieldError } from 'react-hook-form';
import { showToast } from '@/lib/toast';

/** A date field cannot take the focus, so the form does not scroll to its error, which may be off screen. */
export function showTimeError(error: Pick<FieldError, 'message'> | undefined): void {
  if (error?.message) {
    showToast('error', error.message);
  }
}
