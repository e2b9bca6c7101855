import type { Clock } from '@tidyround/core';
import type { Lifecycle, Links, Sharing } from '../../../mobile/src/device/system';
import { controls } from './controls';

async function record(list: 'sharedMessages' | 'openedLinks', entry: string) {
  controls.change({ [list]: [...controls.read()[list], entry] });
}

export const sharing: Sharing = { share: message => record('sharedMessages', message) };

export const links: Links = {
  initial: async () => new URLSearchParams(window.location.search).get('link'),
  onOpen: controls.onLinkTapped,
  open: url => record('openedLinks', url),
  openAppSettings: () => record('openedLinks', 'app-settings:'),
};

export const lifecycle: Lifecycle = {
  onForeground(listener) {
    const onChange = () => document.hidden || listener();
    document.addEventListener('visibilitychange', onChange);
    return () => document.removeEventListener('visibilitychange', onChange);
  },
};

export const clock: Clock = { now: () => new Date(Date.now() + controls.read().clockOffsetMs) };
