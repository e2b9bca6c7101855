import { render, renderHook, screen, waitFor } from '@testing-library/react-native';
import type { Profile } from '@tidyround/core';
import { DeviceContext } from '../../src/device/context';
import type { Settings } from '../../src/store/settings';
import { StoreProvider } from '../../src/store/StoreProvider';
import { fakeDevice, type FakeDevice } from './fakeDevice';
import { FakeMap } from './FakeMap';
import { ANN, NOW } from './samples';
import { signInDevice } from './signIn';

/** Gives the reply's body, or throws `refusal(...)`. It may take its time. */
type Handler = (request: { params; body }) => unknown;

interface Options {
  /** Null starts a fresh install. */
  as?: Profile | null;
  settings?: Partial<Settings>;
  /** By method and path, such as `'GET /spots'`. Any other request goes unanswered. */
  replies?: Record<string, Handler>;
  /** Sets the device up before the app starts. */
  prepare?(device: FakeDevice): unknown;
}

export function refusal(status: number, code: string, message = code, extra = {}) {
  return { status, data: { error: { code, message }, ...extra } };
}

async function deviceFor({ as: profile = ANN, settings, replies, prepare }: Options) {
  const device = fakeDevice({ now: () => NOW });
  const handlers: Record<string, Handler> = {
    'GET /health': () => ({ status: 'ok' }),
    'GET /me': () => ({ profile }),
    ...replies,
  };
  const requests = [];

  async function adapter(config) {
    const name = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { name, params: config.params ?? {}, body, signal: config.signal };
    requests.push(request);
    if (!device.connectivity.online || !handlers[name]) throw new Error('Network Error');
    const aborted = new Promise((_, reject) => config.signal?.addEventListener('abort', reject));
    try {
      return {
        status: 200,
        headers: {},
        data: await Promise.race([handlers[name](request), aborted]),
      };
    } catch (refused) {
      return { headers: {}, ...refused };
    }
  }

  const tokens = { access_token: 'access', refresh_token: 'refresh' };
  if (profile) await signInDevice(device, { tokens, profile }, settings);
  await prepare?.(device);
  const services = { ...device, Map: FakeMap, transport: { baseUrl: 'http://localhost', adapter } };
  return { services, device, replies: handlers, requests };
}

/** The whole app on a device made of fakes. Browser journeys cover it against the real server. */
export async function renderApp(options: Options = {}) {
  // Loaded here, so that a test of a hook doesn't pay for compiling every screen.
  const { App } = require('../../src/App');
  const { services, ...controls } = await deviceFor(options);
  render(<App services={services} />);
  await screen.findAllByRole('button');
  return controls;
}

/** One hook on the same device, with the store running. `history` holds the result of each render. */
export async function renderAppHook<Result, Props>(
  useHook: (props: Props) => Result,
  { initialProps, ...options }: Options & { initialProps?: Props } = {},
) {
  const { services, ...controls } = await deviceFor(options);
  const history: Result[] = [];
  const wrapper = ({ children }) => (
    <DeviceContext value={services}>
      <StoreProvider services={services}>{children}</StoreProvider>
    </DeviceContext>
  );
  const useRecorded = (props: Props) => history[history.push(useHook(props)) - 1];
  const hook = renderHook(useRecorded, { wrapper, initialProps });
  await waitFor(() => expect(history).not.toHaveLength(0));
  return { ...hook, ...controls, history };
}
