import { AxiosError, getAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { Connectivity, Transport } from '../../../mobile/src/device/network';
import { controls } from './controls';

function requireSignal(config: InternalAxiosRequestConfig) {
  if (controls.read().airplaneMode) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
}

export const transport: Transport = {
  baseUrl: `${window.location.origin}/api`,
  /** Airplane mode that starts during a call loses the reply, as it would on a phone. */
  async adapter(config) {
    requireSignal(config);
    return getAdapter('xhr')(config).finally(() => requireSignal(config));
  },
};

export const connectivity: Connectivity = {
  onChange(listener) {
    let reported: boolean | undefined;
    function report() {
      const online = !controls.read().airplaneMode;
      if (online === reported) return;
      reported = online;
      listener(online);
    }
    queueMicrotask(report);
    return controls.onChange(report);
  },
};
