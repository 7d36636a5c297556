import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { watchDeviceState } from './network';

describe('watchDeviceState', () => {
  it('reads the connection again when the app returns to the foreground', () => {
    watchDeviceState();

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});
