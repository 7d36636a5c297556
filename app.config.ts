import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.crewglow.app';
const BACKGROUND_COLOR = '#050508';
const PRIMARY_COLOR = '#5865F2';

// The English text is the `photosPermission` option below.
const IOS_STRINGS_BY_LANGUAGE = {
  'pt-BR': {
    ios: {
      NSPhotoLibraryUsageDescription:
        'O Crewglow usa as fotos e os vídeos que você escolhe para seu perfil e para posts.',
    },
  },
  es: {
    ios: {
      NSPhotoLibraryUsageDescription:
        'Crewglow usa las fotos y los videos que eliges para tu perfil y para las publicaciones.',
    },
  },
};

/** A development build may omit API_URL: it then uses the API on the computer that serves its bundle. */
function getApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL;
  // Expo sets NODE_ENV to production whenever it bundles for a release build.
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL is ${apiUrl ?? 'not set'}, expected an https:// address for a release build`);
  }
  return apiUrl?.replace(/\/$/, '');
}

/** The stores require a higher number for each upload. */
function getBuildNumber(): number {
  const buildNumber = process.env.BUILD_NUMBER ?? '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`BUILD_NUMBER is ${buildNumber}, expected a positive integer`);
  }
  return Number(buildNumber);
}

// These fail without a Google services file. react-native.config.js links Firebase under the same condition.
const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  // Firebase's CocoaPods need frameworks, and its React Native modules must stay static libraries among them.
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const findFile = (filePath: string) =>
    existsSync(path.join(projectRoot, filePath)) ? filePath : undefined;
  const iosServicesFile = findFile('./GoogleService-Info.plist');
  const androidServicesFile = findFile('./google-services.json');
  const hasFirebase = { ios: Boolean(iosServicesFile), android: Boolean(androidServicesFile) };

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
    locales: IOS_STRINGS_BY_LANGUAGE,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(getBuildNumber()),
      googleServicesFile: iosServicesFile,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: getBuildNumber(),
      googleServicesFile: androidServicesFile,
      allowBackup: false,
      // Without it, Android 12 and later may deliver an event reminder late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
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
      // Signing out creates `defaultChannel` as a blocked channel: see src/services/native/push-notifications.ts.
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: PRIMARY_COLOR, defaultChannel: 'signed-out' },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      'expo-font',
      ['expo-localization', { supportedLocales: ['en', ...Object.keys(IOS_STRINGS_BY_LANGUAGE)] }],
      'expo-video',
      'expo-web-browser',
      './plugins/with-backup-exclusion',
      ...(hasFirebase.ios || hasFirebase.android ? FIREBASE_PLUGINS : []),
    ],
    extra: { apiUrl: getApiUrl(), hasFirebase },
  };
}
