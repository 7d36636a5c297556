import { runInNewContext } from 'node:vm';
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import YoutubeIframe from 'react-native-youtube-iframe';
import { initializeI18n } from '@/i18n/i18n';
import { DateTimePicker } from './DateTimePicker';
import { YoutubePlayer } from './YoutubePlayer';
import { getApiUrl } from './api-url';
import { fileTransfer } from './file-transfer';
import { secureStorage } from './secure-storage';

jest.mock('expo-constants', () => ({ expoConfig: { ios: { bundleIdentifier: 'com.crewglow.app' } } }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
}));
jest.mock('react-native-youtube-iframe', () => jest.fn(() => null));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function setAppConfig(config: object) {
  Object.assign(Constants, { expoConfig: config });
}

describe('getApiUrl', () => {
  it('uses the configured address', () => {
    setAppConfig({ extra: { apiUrl: 'https://api.example.com' }, hostUri: '192.0.2.7:8081' });

    expect(getApiUrl()).toBe('https://api.example.com');
  });

  it('uses the computer that serves the bundle when none is configured', () => {
    setAppConfig({ extra: {}, hostUri: '192.0.2.7:8081' });

    expect(getApiUrl()).toBe('http://192.0.2.7:3000');
  });
});

describe('secureStorage', () => {
  it('keeps values out of backups', async () => {
    await secureStorage.setItem('key', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: 'this-device-only',
    });
  });
});

describe('fileTransfer', () => {
  it('streams the file as a PUT body and reports its progress as a fraction', async () => {
    const onProgress = jest.fn();
    const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
      options?.onProgress?.({ bytesSent: 25, totalBytes: 100 });
      return { status: 200, body: '{}', headers: {} };
    });

    await fileTransfer.uploadFile('file:///clip.mp4', 'https://api/uploads/1', { onProgress });

    expect(upload).toHaveBeenCalledWith(
      'https://api/uploads/1',
      expect.objectContaining({ httpMethod: 'PUT', uploadType: 0 }),
    );
    expect(onProgress).toHaveBeenCalledWith(0.25);
  });
});

describe('YoutubePlayer', () => {
  it("loads its page locally, with the app's id as the referrer", () => {
    render(<YoutubePlayer videoId="abcDEF12_-3" width={320} height={180} onError={jest.fn()} />);

    expect(jest.mocked(YoutubeIframe).mock.lastCall?.[0]).toMatchObject({
      useLocalHTML: true,
      baseUrlOverride: 'https://com.crewglow.app',
    });
  });

  it("forwards a message from the page's document to its window", () => {
    const page = { document: new EventTarget(), window: new EventTarget(), MessageEvent };
    const handleMessage = jest.fn();
    page.window.addEventListener('message', handleMessage);
    render(<YoutubePlayer videoId="abcDEF12_-3" width={320} height={180} onError={jest.fn()} />);
    runInNewContext(
      jest.mocked(YoutubeIframe).mock.lastCall?.[0].webViewProps?.injectedJavaScript ?? '',
      page,
    );

    page.document.dispatchEvent(new MessageEvent('message', { data: 'playVideo' }));

    expect(handleMessage.mock.lastCall?.[0].data).toBe('playVideo');
  });
});

describe('DateTimePicker', () => {
  const CHOSEN_VALUE = new Date('2027-03-18T16:30:00Z');
  const CHANGE_EVENT = { nativeEvent: { timestamp: CHOSEN_VALUE.getTime(), utcOffset: 0 } };

  async function chooseOnAndroid() {
    const openDialog = jest.mocked(DateTimePickerAndroid.open);
    openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, new Date('2027-03-18T09:00:00Z'));
    openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, CHOSEN_VALUE);
  }

  async function chooseOnIos() {
    await act(async () =>
      jest.mocked(SystemPicker).mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, CHOSEN_VALUE),
    );
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  }

  it('confirms once, after both the date and the time are chosen', async () => {
    await initializeI18n();
    const onConfirm = jest.fn();
    render(
      <DateTimePicker
        isOpen
        title="Draw"
        mode="datetime"
        value={new Date(0)}
        onConfirm={onConfirm}
        onClose={jest.fn()}
      />,
      { wrapper: NavigationContainer },
    );

    await (Platform.OS === 'android' ? chooseOnAndroid() : chooseOnIos());

    expect(onConfirm.mock.calls).toEqual([[CHOSEN_VALUE]]);
  });
});
