import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, Share } from 'react-native';
import { createConnectivity } from '../../src/device/native/connectivity';
import { links, sharing } from '../../src/device/native/system';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

const SERVER = 'https://tidyround.example';

test('reachability is asked of our own server, and any answer counts', async () => {
  createConnectivity(SERVER);
  const [options] = NetInfo.configure.mock.lastCall;
  expect(options).toMatchObject({
    reachabilityUrl: `${SERVER}/config`,
    useNativeReachability: false,
  });
  expect(await options.reachabilityTest({ status: 503 })).toBe(true);
});

test('an unknown network counts as online, and coming to the front checks again', () => {
  const remove = jest.fn();
  NetInfo.addEventListener.mockReturnValue(remove);
  AppState.addEventListener.mockReturnValue({ remove });
  const heard = [];
  const stop = createConnectivity(SERVER).onChange(online => heard.push(online));

  const [report] = NetInfo.addEventListener.mock.lastCall;
  report({ isConnected: null, isInternetReachable: null });
  report({ isConnected: false, isInternetReachable: false });
  report({ isConnected: true, isInternetReachable: null });
  report({ isConnected: true, isInternetReachable: false });
  expect(heard).toEqual([true, false, true, false]);

  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);

  stop();
  expect(remove).toHaveBeenCalledTimes(2);
});

test('links arrive as plain addresses', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(undefined);
  expect(await links.initial()).toBeNull();

  const listener = jest.fn();
  links.onOpen(listener);
  Linking.addEventListener.mock.lastCall[1]({ url: 'tidyround://join/ABCD2345' });
  expect(listener).toHaveBeenCalledWith('tidyround://join/ABCD2345');
});

test('a share sheet that is closed unused is no error', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await expect(sharing.share('Join us')).resolves.toBeUndefined();
  expect(Share.share).toHaveBeenCalledWith({ message: 'Join us' });
});
