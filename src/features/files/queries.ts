import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createFileItem,
  deleteFileItem,
  getAdminFileItem,
  getFileItem,
  getRecentFileItems,
  listAdminFileDirectories,
  listAdminFileItems,
  listFileDirectories,
  listFileItems,
  renameFileDirectory,
  updateFileItem,
  type FileItemChanges,
  type FileItemFilter,
} from '@/api/files.api';
import { useApiMutation } from '@/api/use-api-mutation';
import { getAllPages, usePagedQuery } from '@/api/use-paged-query';
import { tagKeys } from '@/features/tags/queries';

export const fileKeys = {
  all: ['files'] as const,
  directories: ['files', 'directories'] as const,
  recent: ['files', 'recent'] as const,
  list: (filter: FileItemFilter) => ['files', 'list', filter] as const,
  item: (id: string) => ['files', 'item', id] as const,
  downloadSync: ['files', 'download-sync'] as const,
  adminDirectories: ['files', 'admin', 'directories'] as const,
  adminList: (filter: FileItemFilter) => ['files', 'admin', 'list', filter] as const,
  // Outside `all`, so that a write does not reload the open editor.
  editor: (id: string) => ['file-editor', id] as const,
};

export function useFileDirectories() {
  return usePagedQuery({
    queryKey: fileKeys.directories,
    async getPage(cursor) {
      const page = await listFileDirectories(cursor);
      return { ...page, items: page.items.map((directory) => ({ ...directory, id: directory.name })) };
    },
  });
}

export function useRecentFileItems() {
  return useQuery({ queryKey: fileKeys.recent, queryFn: getRecentFileItems });
}

export function useFileItems(filter: FileItemFilter) {
  return usePagedQuery({
    queryKey: fileKeys.list(filter),
    getPage: (cursor) => listFileItems(filter, cursor),
  });
}

export function useFileItem(id: string) {
  return useQuery({ queryKey: fileKeys.item(id), queryFn: () => getFileItem(id) });
}

export function useAdminFileDirectories() {
  return useQuery({
    queryKey: fileKeys.adminDirectories,
    queryFn: () => getAllPages(listAdminFileDirectories),
  });
}

export function useAdminFileItems(filter: FileItemFilter) {
  return usePagedQuery({
    queryKey: fileKeys.adminList(filter),
    getPage: (cursor) => listAdminFileItems(filter, cursor),
  });
}

/** Loads once for each opening of the editor. */
export function useEditableFileItem(id: string) {
  return useQuery({
    queryKey: fileKeys.editor(id),
    queryFn: () => getAdminFileItem(id),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useInvalidateFiles() {
  const queryClient = useQueryClient();
  return () =>
    [fileKeys.all, tagKeys.all].forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}

export function useCreateFileItem() {
  return useApiMutation({ mutationFn: createFileItem, onSettled: useInvalidateFiles() });
}

export function useUpdateFileItem() {
  return useApiMutation({
    mutationFn: ({ id, ...changes }: FileItemChanges & { id: string }) => updateFileItem(id, changes),
    onSettled: useInvalidateFiles(),
  });
}

export function useDeleteFileItem() {
  return useApiMutation({ mutationFn: deleteFileItem, onSettled: useInvalidateFiles() });
}

export function useRenameFileDirectory() {
  return useApiMutation({ mutationFn: renameFileDirectory, onSettled: useInvalidateFiles() });
}
