import { Platform } from 'react-native';
import Config from 'react-native-config';

export interface BuildSettings {
  /** Without a closing slash. Null when it is missing or no web address. */
  serverUrl: string | null;
  hasMapsKey: boolean;
}

export function mapsKeySetting(): string {
  return Platform.OS === 'ios' ? 'GOOGLE_MAPS_IOS_KEY' : 'GOOGLE_MAPS_ANDROID_KEY';
}

/** Reads what mobile/.env held when the app was built. */
export function readBuildSettings(): BuildSettings {
  const address = Config.SERVER_URL?.trim().replace(/\/+$/, '') ?? '';
  return {
    serverUrl: /^https?:\/\/[^\s/]\S*$/i.test(address) ? address : null,
    hasMapsKey: Boolean(Config[mapsKeySetting()]?.trim()),
  };
}
