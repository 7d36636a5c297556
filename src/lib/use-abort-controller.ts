import { useEffect, useRef } from 'react';

/** Holds the AbortController of a component's current transfer, and aborts it when the component unmounts. */
export function useAbortController() {
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  return {
    createSignal(): AbortSignal {
      controller.current = new AbortController();
      return controller.current.signal;
    },
    abortTransfer: () => controller.current?.abort(),
    isAborted: () => controller.current?.signal.aborted ?? false,
  };
}
