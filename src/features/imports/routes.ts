import type { ImportOutcome } from '@/api/imports.api';
import type { ScreenMap } from '@/lib/screen-types';
import { ImportRowsScreen } from './screens/ImportRowsScreen';
import { MemberImportScreen } from './screens/MemberImportScreen';
import { MemberImportsScreen } from './screens/MemberImportsScreen';
import { MissingMembersScreen } from './screens/MissingMembersScreen';

export type ImportAdminRoutes = {
  MemberImports: undefined;
  MemberImport: { importId: string };
  ImportRows: { importId: string; outcome: ImportOutcome };
  MissingMembers: { importId: string };
};

export const importAdminScreens: ScreenMap<ImportAdminRoutes> = {
  MemberImports: MemberImportsScreen,
  MemberImport: MemberImportScreen,
  ImportRows: ImportRowsScreen,
  MissingMembers: MissingMembersScreen,
};
