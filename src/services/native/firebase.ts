import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Returns whether this build was made with the Google services file of its platform. */
export function hasFirebase(): boolean {
  return Constants.expoConfig?.extra?.hasFirebase?.[Platform.OS] === true;
}
