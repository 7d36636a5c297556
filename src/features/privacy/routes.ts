import type { CompanySettings } from '@/api/privacy.api';
import type { ScreenMap } from '@/lib/screen-types';
import type { User } from '@/stores/session-store';
import { CompanySettingsEditorScreen } from './screens/CompanySettingsEditorScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DeleteMemberScreen } from './screens/DeleteMemberScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';

export type PrivacyRoutes = {
  Privacy: undefined;
  DeleteAccount: undefined;
};

export const privacyScreens: ScreenMap<PrivacyRoutes> = {
  Privacy: PrivacyScreen,
  DeleteAccount: DeleteAccountScreen,
};

export type PrivacyAdminRoutes = {
  CompanySettingsEditor: { settings: CompanySettings };
  DeleteMember: { member: User };
};

export const privacyAdminScreens: ScreenMap<PrivacyAdminRoutes> = {
  CompanySettingsEditor: CompanySettingsEditorScreen,
  DeleteMember: DeleteMemberScreen,
};
