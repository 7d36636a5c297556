import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { listMemberIds, type MembersQuery } from '@/api/members.api';
import { useApiMutation } from '@/api/use-api-mutation';

export type MemberSelection = ReturnType<typeof useMemberSelection>;

/** The members chosen for a bulk action. The choice outlasts a change of search or filters. */
export function useMemberSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;
  const loadIds = useApiMutation({
    mutationFn: listMemberIds,
    onSuccess: ({ ids }) => setSelectedIds((currentIds) => currentIds && new Set([...currentIds, ...ids])),
  });

  useFocusEffect(
    useCallback(() => {
      if (isSelecting && Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          setSelectedIds(null);
          return true;
        });
        return () => subscription.remove();
      }
    }, [isSelecting]),
  );

  function toggleMember(id: string) {
    setSelectedIds((currentIds) => {
      const ids = new Set(currentIds);
      return ids.delete(id) ? ids : ids.add(id);
    });
  }

  return {
    selectedIds,
    isLoadingIds: loadIds.isPending,
    toggleMember,
    selectMatches: (query: MembersQuery) => loadIds.submitRequest(query),
    selectNone: () => setSelectedIds(new Set()),
    stopSelecting: () => setSelectedIds(null),
  };
}
