import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { RefreshableQuery } from '@/components/layout/use-refresh';
import { useServices } from '@/services/services';
import { cancelAllDownloads, syncDownloads } from './downloads';
import { fileKeys } from './queries';

const SYNC_INTERVAL_MS = 15 * 60_000;

/** Syncs at launch, when the app returns to the foreground or reconnects, and every 15 minutes. */
export function useDownloadSync(): void {
  const { fileStore } = useServices();
  useQuery({
    queryKey: fileKeys.downloadSync,
    queryFn: () => syncDownloads(fileStore).then(() => null),
    refetchInterval: SYNC_INTERVAL_MS,
  });
  // A download that finished after sign-out would leave the file to the next account.
  useEffect(() => cancelAllDownloads, []);
}

/** Lets a screen's pull to refresh run the sync too. */
export function useDownloadSyncRefresh(): RefreshableQuery {
  const queryClient = useQueryClient();
  return { isStale: false, refetch: () => queryClient.refetchQueries({ queryKey: fileKeys.downloadSync }) };
}
