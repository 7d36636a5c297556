import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { NO_FILTERS, type MemberFilters } from './member-filters';
import type { MemberSectionRoutes } from './routes';

/** The member list's filters. The section stays mounted, so a navigation with new parameters replaces them. */
export function useMemberFilters() {
  const { params } = useRoute<RouteProp<MemberSectionRoutes>>();
  const routeFilters: MemberFilters = { ...NO_FILTERS, ...params };
  const [filters, setFilters] = useState(routeFilters);
  const [appliedParams, setAppliedParams] = useState(params);

  if (params !== appliedParams) {
    setAppliedParams(params);
    setFilters(routeFilters);
  }
  return [filters, setFilters] as const;
}
