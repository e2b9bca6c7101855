import { AppState, Linking, Share } from 'react-native';
import type { Lifecycle, Links, Sharing } from '../system';

export const sharing: Sharing = {
  async share(message) {
    await Share.share({ message });
  },
};

export const links: Links = {
  initial: async () => (await Linking.getInitialURL()) ?? null,
  onOpen(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  open: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};

export const lifecycle: Lifecycle = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
