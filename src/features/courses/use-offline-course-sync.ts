export function useOfflineCourseSync(): void {}
