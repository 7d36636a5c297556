export function useDownloadSync(): void {}
