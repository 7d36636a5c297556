import Constants from 'expo-constants';

const DEFAULT_API_PORT = 3000;

/** Returns the configured address. A development build without one uses the computer that serves its bundle. */
export function getApiUrl(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.apiUrl === 'string') {
    return extra.apiUrl;
  }
  if (!hostUri) {
    throw new Error('extra.apiUrl is not set in the app configuration: build with API_URL');
  }
  return `http://${hostUri.replace(/:\d+$/, '')}:${DEFAULT_API_PORT}`;
}
