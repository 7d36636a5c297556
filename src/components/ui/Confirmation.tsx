import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import { Text } from './Text';

export interface ConfirmationRequest {
  title: string;
  /** An element renders text that is still loading when the sheet opens. */
  message: string | ReactElement;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  requestId: number;
  // Kept after the answer, so that the sheet has its text while it closes.
  request: ConfirmationRequest | null;
  resolve: ((isConfirmed: boolean) => void) | null;
}

const useConfirmationStore = create<ConfirmationState>(() => ({
  requestId: 0,
  request: null,
  resolve: null,
}));

function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().resolve?.(isConfirmed);
  useConfirmationStore.setState({ resolve: null });
}

/** Asks in a bottom sheet. Resolves to false when the member cancels or dismisses it. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  settleConfirmation(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState(({ requestId }) => ({ requestId: requestId + 1, request, resolve })),
  );
}

/** Cancels the request with `requestId` when another screen takes the top of the stack, as when the session ends. */
function useCancelOnScreenChange(requestId: number, isPending: boolean): void {
  const navigation = use(NavigationContainerRefContext);

  useEffect(() => {
    if (!isPending) {
      return;
    }
    const getTopRouteKey = () => navigation?.getRootState()?.routes.at(-1)?.key;
    const requestingRouteKey = getTopRouteKey();
    return navigation?.addListener('state', () => {
      if (getTopRouteKey() !== requestingRouteKey) {
        settleConfirmation(false);
      }
    });
  }, [navigation, requestId, isPending]);
}

export function ConfirmationHost() {
  const { t } = useTranslation();
  const { requestId, request, resolve } = useConfirmationStore();
  useCancelOnScreenChange(requestId, resolve !== null);
  if (!request) {
    return null;
  }
  return (
    <Sheet
      key={requestId}
      isOpen={resolve !== null}
      title={request.title}
      onClose={() => settleConfirmation(false)}
    >
      <Text tone="secondary">{request.message}</Text>
      <Row align="stretch" isStackedForLargeText>
        <Button
          isFlexible
          variant="secondary"
          label={request.cancelLabel ?? t('common.cancel')}
          onPress={() => settleConfirmation(false)}
        />
        <Button
          isFlexible
          variant={request.isDestructive ? 'danger' : 'primary'}
          label={request.confirmLabel}
          onPress={() => settleConfirmation(true)}
        />
      </Row>
    </Sheet>
  );
}
