import { Appearance } from 'react-native';
import type { Services } from '../services';

export const setSystemTheme: Services['setSystemTheme'] = (theme) =>
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
