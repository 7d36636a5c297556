export function usePushSync(): void {}
