import ImageResizer from '@bam.tech/react-native-image-resizer';
import FaceDetection from '@react-native-ml-kit/face-detection';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { FaceDetector, PhotoPicker, PhotoResizer } from '../photos';

const PICK_FAILURES = {
  camera_unavailable: 'no_camera',
  permission: 'denied',
  others: 'failed',
} as const;

/** A share of the photo's width. ML Kit's default, a tenth, misses anyone a few steps away. */
const SMALLEST_FACE = 0.02;

export const picker: PhotoPicker = {
  async pick(origin) {
    const launch = origin === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launch({
      mediaType: 'photo',
      presentationStyle: 'fullScreen',
    });
    if (didCancel) return { outcome: 'cancelled' };
    const uri = assets?.[0]?.uri;
    return uri ? { outcome: 'picked', uri } : { outcome: PICK_FAILURES[errorCode ?? 'others'] };
  },
};

export const resizer: PhotoResizer = {
  async toJpeg(source, { maxEdgePx, quality }) {
    // The library turns the pixels upright by the photo's EXIF orientation.
    const [furtherRotation, cacheFolder, keepMetadata] = [0, null, false];
    const { uri, size } = await ImageResizer.createResizedImage(
      source,
      maxEdgePx,
      maxEdgePx,
      'JPEG',
      quality,
      furtherRotation,
      cacheFolder,
      keepMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, bytes: size };
  },
};

export const faces: FaceDetector = {
  async countFaces(uri) {
    const found = await FaceDetection.detect(uri, {
      performanceMode: 'accurate',
      minFaceSize: SMALLEST_FACE,
    });
    return found.length;
  },
};
