import type { Position } from '../../../mobile/src/device/location';
import { TOWN } from '../../demo/town';
import { CONTROLS_KEY } from './keys';

/** The world around the pretend phone. The panel and the journeys set it; the stand-ins obey it. */
export interface DeviceState {
  position: Position;
  /** `unavailable` grants permission, but no fix comes. */
  permission: 'granted' | 'denied' | 'unavailable';
  airplaneMode: boolean;
  clockOffsetMs: number;
  /** Calls that could have raised the system's location prompt. */
  locationPrompts: number;
  sharedMessages: string[];
  openedLinks: string[];
}

const FRESH: DeviceState = {
  position: { ...TOWN.centre, accuracyM: 8 },
  permission: 'granted',
  airplaneMode: false,
  clockOffsetMs: 0,
  locationPrompts: 0,
  sharedMessages: [],
  openedLinks: [],
};

/** Reaches listeners in this document and in the other one: the panel and the phone are two. */
function channel<Message>(name: string) {
  const sender = new BroadcastChannel(name);
  return {
    send: (message: Message) => sender.postMessage(message),
    listen(listener: (message: Message) => void) {
      const receiver = new BroadcastChannel(name);
      receiver.onmessage = event => listener(event.data);
      return () => receiver.close();
    },
  };
}

const changes = channel<DeviceState>('device-changes');
const tappedLinks = channel<string>('tapped-links');

function read(): DeviceState {
  return { ...FRESH, ...JSON.parse(localStorage.getItem(CONTROLS_KEY) ?? '{}') };
}

function change(patch: Partial<DeviceState>) {
  const state = { ...read(), ...patch };
  localStorage.setItem(CONTROLS_KEY, JSON.stringify(state));
  changes.send(state);
}

export const controls = {
  read,
  change,
  onChange: changes.listen,
  tapLink: tappedLinks.send,
  onLinkTapped: tappedLinks.listen,
};

declare global {
  interface Window {
    deviceControls: typeof controls;
  }
}

window.deviceControls = controls;
