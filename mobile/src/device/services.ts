import type { Clock } from '@tidyround/core';
import type { FileService } from './files';
import type { LocationService } from './location';
import type { MapComponent } from './map';
import type { Connectivity, Transport } from './network';
import type { FaceDetector, PhotoPicker, PhotoResizer } from './photos';
import type { KeyValueStorage, TokenVault } from './storage';
import type { Lifecycle, Links, Sharing } from './system';

/** All that the app needs from the device. Its entry point hands these to `<App>`. */
export interface DeviceServices {
  Map: MapComponent;
  location: LocationService;
  picker: PhotoPicker;
  resizer: PhotoResizer;
  faces: FaceDetector;
  files: FileService;
  storage: KeyValueStorage;
  vault: TokenVault;
  transport: Transport;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  sharing: Sharing;
  links: Links;
  clock: Clock;
  /** A random UUID. */
  newId(): string;
}
