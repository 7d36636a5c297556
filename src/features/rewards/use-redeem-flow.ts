import { StackActions, useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage, hasErrorStatus } from '@/api/api-error';
import type { RedemptionInput, StoreItem } from '@/api/rewards.api';
import { isOutcomeUnknown, useCreateRedemption } from './queries';

export type RedeemFlow = ReturnType<typeof useRedeemFlow>;

/** The state of the confirmation sheet. It lives in the screen, so the note survives closing the sheet. */
export function useRedeemFlow(item: StoreItem) {
  const navigation = useNavigation();
  const createRedemption = useCreateRedemption();
  const { control, handleSubmit } = useForm({ defaultValues: { note: '' } });
  const [isOpen, setIsOpen] = useState(false);
  const [seenCost, setSeenCost] = useState(item.cost);
  const [conflictMessage, setConflictMessage] = useState<string>();
  // A request that may have been committed. Only the same input has the same idempotency key, so it is resent as it is.
  const [unconfirmedInput, setUnconfirmedInput] = useState<RedemptionInput>();

  function sendRequest(input: RedemptionInput) {
    createRedemption.submitRequest(input, {
      onSuccess(redemption) {
        void notificationAsync(NotificationFeedbackType.Success);
        setIsOpen(false);
        navigation.dispatch(StackActions.replace('Redeemed', { redemption }));
      },
      onError(error) {
        // The sheet explains the failure, also when it was swiped away during the request.
        setIsOpen(true);
        setSeenCost(input.expectedCost);
        setConflictMessage(hasErrorStatus(error, 409) ? getErrorMessage(error) : undefined);
        setUnconfirmedInput(isOutcomeUnknown(error) ? input : undefined);
      },
    });
  }

  return {
    control,
    isOpen,
    seenCost,
    conflictMessage,
    unconfirmedInput,
    isPending: createRedemption.isPending,
    open() {
      setSeenCost(item.cost);
      setConflictMessage(undefined);
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
    confirm: handleSubmit(({ note }) =>
      sendRequest(unconfirmedInput ?? { itemId: item.id, expectedCost: item.cost, memberNote: note }),
    ),
  };
}
