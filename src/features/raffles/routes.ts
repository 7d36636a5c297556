import type { ScreenMap } from '@/lib/screen-types';
import { RaffleEditorScreen } from './screens/RaffleEditorScreen';
import { RaffleScreen } from './screens/RaffleScreen';
import { RafflesScreen } from './screens/RafflesScreen';

export type RaffleRoutes = {
  Raffles: undefined;
  Raffle: { raffleId: string };
};

export const raffleScreens: ScreenMap<RaffleRoutes> = {
  Raffles: RafflesScreen,
  Raffle: RaffleScreen,
};

export type RaffleAdminRoutes = {
  RaffleEditor: { raffleId: string } | undefined;
};

export const raffleAdminScreens: ScreenMap<RaffleAdminRoutes> = {
  RaffleEditor: RaffleEditorScreen,
};
