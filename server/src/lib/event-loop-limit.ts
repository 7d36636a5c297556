/**
 * Returns a function that resolves for at most `maxCountPerIteration` callers in one iteration of the event loop, in
 * the order of their calls. Background work that awaits it runs at full speed in an idle process, and takes a bounded
 * share of each iteration in a busy one.
 */
export function createEventLoopLimit(maxCountPerIteration: number): () => Promise<void> {
  const waitingCallbacks: (() => void)[] = [];

  function releaseCallers(): void {
    waitingCallbacks.splice(0, maxCountPerIteration).forEach((callback) => callback());
    if (waitingCallbacks.length > 0) {
      setImmediate(releaseCallers);
    }
  }

  return () =>
    new Promise((resolve) => {
      if (waitingCallbacks.push(resolve) === 1) {
        setImmediate(releaseCallers);
      }
    });
}
