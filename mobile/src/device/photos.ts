export type PhotoOrigin = 'camera' | 'gallery';

export type PickResult =
  /** `uri` is a temporary file in any format that the device can decode. */
  { outcome: 'picked'; uri: string } | { outcome: 'cancelled' | 'denied' | 'no_camera' | 'failed' };

export interface PhotoPicker {
  pick(origin: PhotoOrigin): Promise<PickResult>;
}

export interface PhotoResizer {
  /** Writes a temporary, upright JPEG without metadata, never enlarged. `quality` is 1 to 100. */
  toJpeg(
    uri: string,
    options: { maxEdgePx: number; quality: number },
  ): Promise<{ uri: string; bytes: number }>;
}

export interface FaceDetector {
  /** Rejects when the check could not run. */
  countFaces(uri: string): Promise<number>;
}
