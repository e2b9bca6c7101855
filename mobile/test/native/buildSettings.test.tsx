import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { readBuildSettings } from '../../src/device/native/buildSettings';
import { MissingMapsKey, MissingServer } from '../../src/device/native/MissingSetting';

jest.mock('react-native-config', () => ({}));

test.each([
  ['https://tidyround.example', 'https://tidyround.example'],
  [' https://tidyround.example/api/\r', 'https://tidyround.example/api'],
  ['http://localhost:4000/', 'http://localhost:4000'],
  ['tidyround.example', null],
  ['https://', null],
  ['', null],
  [undefined, null],
])('the server address %j reads as %j', (typed, serverUrl) => {
  Config.SERVER_URL = typed;
  expect(readBuildSettings().serverUrl).toBe(serverUrl);
});

test('a build without a server names the setting', () => {
  render(<MissingServer />);
  expect(screen.getByText(/SERVER_URL.*mobile\/\.env/)).toBeVisible();
});

test('each platform needs its own Maps key, and names it', () => {
  Object.assign(Config, { GOOGLE_MAPS_IOS_KEY: 'key', GOOGLE_MAPS_ANDROID_KEY: ' ' });
  expect(readBuildSettings().hasMapsKey).toBe(true);

  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  expect(readBuildSettings().hasMapsKey).toBe(false);
  render(<MissingMapsKey />);
  expect(screen.getByText(/GOOGLE_MAPS_ANDROID_KEY/)).toBeVisible();
  platform.restore();
});
