import type { DeviceServices } from '../../../mobile/src/device/services';
import { LeafletMap } from '../map/LeafletMap';
import { files } from './files';
import { location } from './location';
import { connectivity, transport } from './network';
import { picker, resizer } from './photos';
import { storage, vault } from './storage';
import { clock, lifecycle, links, sharing } from './system';

export const services: DeviceServices = {
  Map: LeafletMap,
  location,
  picker,
  resizer,
  faces: { countFaces: async uri => (await import('./faceModel')).countFaces(uri) },
  files,
  storage,
  vault,
  transport,
  connectivity,
  lifecycle,
  sharing,
  links,
  clock,
  newId: () => crypto.randomUUID(),
};
