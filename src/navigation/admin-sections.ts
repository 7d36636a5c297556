import type { ComponentType } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { AdminAuditLogScreen } from '@/features/audit/screens/AdminAuditLogScreen';
import { AdminEventsScreen } from '@/features/calendar/screens/AdminEventsScreen';
import { AdminCoursesScreen } from '@/features/courses/admin/screens/AdminCoursesScreen';
import { AdminFilesScreen } from '@/features/files/screens/AdminFilesScreen';
import { OverviewScreen } from '@/features/insights/screens/OverviewScreen';
import { AdminMembersScreen } from '@/features/members/screens/AdminMembersScreen';
import { AdminModerationScreen } from '@/features/moderation/screens/AdminModerationScreen';
import { AdminPointRulesScreen } from '@/features/points/screens/AdminPointRulesScreen';
import { AdminPollsScreen } from '@/features/polls/screens/AdminPollsScreen';
import { AdminPostsScreen } from '@/features/posts/screens/AdminPostsScreen';
import { AdminCompanySettingsScreen } from '@/features/privacy/screens/AdminCompanySettingsScreen';
import { AdminRafflesScreen } from '@/features/raffles/screens/AdminRafflesScreen';
import { AdminRedemptionsScreen } from '@/features/rewards/screens/AdminRedemptionsScreen';
import { AdminStoreItemsScreen } from '@/features/rewards/screens/AdminStoreItemsScreen';
import { AdminTagsScreen } from '@/features/tags/screens/AdminTagsScreen';
import type { User } from '@/stores/session-store';
import type { AdminSectionName } from './route-types';

interface AdminSection {
  name: AdminSectionName;
  icon: IconName;
  component: ComponentType;
  isSuperadminOnly?: boolean;
}

const ADMIN_SECTIONS: AdminSection[] = [
  { name: 'AdminOverview', icon: 'analytics', component: OverviewScreen },
  { name: 'AdminPosts', icon: 'newspaper', component: AdminPostsScreen },
  { name: 'AdminPolls', icon: 'stats-chart', component: AdminPollsScreen },
  { name: 'AdminRaffles', icon: 'ticket', component: AdminRafflesScreen },
  { name: 'AdminEvents', icon: 'calendar', component: AdminEventsScreen },
  { name: 'AdminCourses', icon: 'school', component: AdminCoursesScreen },
  { name: 'AdminFiles', icon: 'folder', component: AdminFilesScreen },
  { name: 'AdminStoreItems', icon: 'gift', component: AdminStoreItemsScreen },
  { name: 'AdminRedemptions', icon: 'bag-check', component: AdminRedemptionsScreen },
  { name: 'AdminModeration', icon: 'flag', component: AdminModerationScreen },
  { name: 'AdminMembers', icon: 'people', component: AdminMembersScreen },
  { name: 'AdminTags', icon: 'pricetags', component: AdminTagsScreen },
  { name: 'AdminPointRules', icon: 'sparkles', component: AdminPointRulesScreen, isSuperadminOnly: true },
  { name: 'AdminAuditLog', icon: 'receipt', component: AdminAuditLogScreen, isSuperadminOnly: true },
  {
    name: 'AdminCompanySettings',
    icon: 'document-lock',
    component: AdminCompanySettingsScreen,
    isSuperadminOnly: true,
  },
];

export function getAdminSections(role: User['role']): AdminSection[] {
  return ADMIN_SECTIONS.filter((section) => role === 'superadmin' || !section.isSuperadminOnly);
}
