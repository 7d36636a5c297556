import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorStatus } from '@/api/api-error';
import type { AdminRedemption, ReviewAction } from '@/api/rewards.api';
import { showToast } from '@/lib/toast';
import { useReviewRedemption } from './queries';

export interface Review {
  redemption: AdminRedemption;
  action: ReviewAction;
}

export type ReviewFlow = ReturnType<typeof useReviewFlow>;

/** The state of the sheet that approves, delivers or rejects a redemption. */
export function useReviewFlow() {
  const { t } = useTranslation();
  const reviewRedemption = useReviewRedemption();
  const { control, handleSubmit, reset } = useForm({ defaultValues: { note: '' } });
  const [isOpen, setIsOpen] = useState(false);
  // Kept after closing, so that the sheet has its text while it closes and its note when it is reopened.
  const [review, setReview] = useState<Review>();

  function sendRequest({ redemption, action }: Review, note: string) {
    reviewRedemption.submitRequest(
      { id: redemption.id, action, note },
      {
        onSuccess() {
          setIsOpen(false);
          showToast('success', t(`rewards.queue.results.${action}`));
        },
        onError: (error) => hasErrorStatus(error, 409) && setIsOpen(false),
      },
    );
  }

  return {
    control,
    review,
    isOpen,
    isPending: reviewRedemption.isPending,
    open(newReview: Review) {
      if (newReview.redemption.id !== review?.redemption.id || newReview.action !== review.action) {
        reset();
      }
      setReview(newReview);
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
    confirm: handleSubmit(({ note }) => review && sendRequest(review, note)),
  };
}
