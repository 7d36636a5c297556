import { useQuery, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { endAllSessions } from '@/api/auth.api';
import {
  deleteMember,
  deleteOwnAccount,
  exportOwnData,
  getCompanySettings,
  updateCompanySettings,
} from '@/api/privacy.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/services';
import { clearSession } from '@/stores/session-store';
import { shareDataExport } from './share-data-export';

const companySettingsKeys = { all: ['companySettings'] as const };

function finishSession(message: string): void {
  clearSession();
  showToast('success', message);
}

export function useCompanySettings() {
  return useQuery({ queryKey: companySettingsKeys.all, queryFn: getCompanySettings });
}

export function useSaveCompanySettings() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: updateCompanySettings,
    onSuccess: (settings) => queryClient.setQueryData(companySettingsKeys.all, settings),
  });
}

export function useExportOwnData() {
  const services = useServices();
  return useApiMutation({ mutationFn: async () => shareDataExport(services, await exportOwnData()) });
}

export function useSignOutEverywhere() {
  return useApiMutation({
    mutationFn: endAllSessions,
    onSuccess: () => finishSession(t('privacy.signOutEverywhere.done')),
  });
}

export function useDeleteOwnAccount() {
  return useApiMutation({
    mutationFn: deleteOwnAccount,
    onSuccess: () => finishSession(t('privacy.deletion.own.done')),
  });
}

export function useDeleteMember() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: deleteMember,
    // The member's name and photo can be in any list.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
