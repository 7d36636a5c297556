import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.crewglow.app';
const BACKGROUND_COLOR = '#050508';
const PRIMARY_COLOR = '#5865F2';

/** A development build may omit API_URL: it then uses the API on the computer that serves its bundle. */
function getApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL;
  // Expo sets NODE_ENV to production whenever it bundles for a release build.
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL is ${apiUrl ?? 'not set'}, expected an https:// address for a release build`);
  }
  return apiUrl?.replace(/\/$/, '');
}

export default function createConfig(): ExpoConfig {
  return {
    name: 'Crewglow',
    slug: 'crewglow',
    version: '0.1.0',
    scheme: 'crewglow',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon-foreground.png',
        backgroundImage: './assets/adaptive-icon-background.png',
        monochromeImage: './assets/adaptive-icon-foreground.png',
      },
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 96, backgroundColor: BACKGROUND_COLOR },
      ],
      [
        'expo-image-picker',
        {
          photosPermission:
            'Crewglow uses the photos and videos that you choose for your profile and for posts.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      'expo-font',
      'expo-localization',
      'expo-video',
      'expo-web-browser',
    ],
    extra: { apiUrl: getApiUrl() },
  };
}
