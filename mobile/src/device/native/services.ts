import { systemClock } from '@tidyround/core';
import type { DeviceServices } from '../services';
import { createConnectivity } from './connectivity';
import { files } from './files';
import { newId } from './ids';
import { createLocation } from './location';
import { GoogleMap } from './map/GoogleMap';
import { MissingMapsKey } from './MissingSetting';
import { faces, picker, resizer } from './photos';
import { storage } from './storage';
import { lifecycle, links, sharing } from './system';
import { vault } from './vault';

export function createNativeServices(serverUrl: string, hasMapsKey: boolean): DeviceServices {
  return {
    Map: hasMapsKey ? GoogleMap : MissingMapsKey,
    location: createLocation(),
    picker,
    resizer,
    faces,
    files,
    storage,
    vault,
    transport: { baseUrl: serverUrl, adapter: 'xhr' },
    connectivity: createConnectivity(serverUrl),
    lifecycle,
    sharing,
    links,
    clock: systemClock,
    newId,
  };
}
