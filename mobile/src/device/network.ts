import type { CreateAxiosDefaults } from 'axios';
import type { Unsubscribe } from './system';

export interface Transport {
  /** The server's address, without a closing slash. */
  baseUrl: string;
  adapter: CreateAxiosDefaults['adapter'];
}

export interface Connectivity {
  /** Reports the present state soon after subscribing, then each change. Unknown counts as online. */
  onChange(listener: (online: boolean) => void): Unsubscribe;
}
