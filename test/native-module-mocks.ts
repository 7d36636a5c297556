// The native halves of these libraries do not exist under Jest. Most mocks are the ones that the libraries ship.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => {
  const libraryMock = jest.requireActual('react-native-keyboard-controller/jest');
  // The real component is an object. FlashList would call the mock's class as a render function.
  const KeyboardAwareScrollView = jest.requireActual('react').memo(libraryMock.KeyboardAwareScrollView);
  return { ...libraryMock, KeyboardAwareScrollView };
});
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottom-sheet-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'UTC', firstWeekday: 2, uses24hourClock: true }],
}));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-image', () => ({
  Image: Object.assign((props: object) => jest.requireActual('react').createElement('ExpoImage', props), {
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  }),
}));
jest.mock('expo-video', () => jest.requireActual('./video-mock'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

// FlashList's own jestSetup is broken in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 120 }),
}));
