import ImageResizer from '@bam.tech/react-native-image-resizer';
import FaceDetection from '@react-native-ml-kit/face-detection';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { faces, picker, resizer } from '../../src/device/native/photos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@react-native-ml-kit/face-detection', () => ({ detect: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const uri = 'file:///tmp/picked.heic';

test.each([
  [{ assets: [{ uri }] }, { outcome: 'picked', uri }],
  [{ didCancel: true }, { outcome: 'cancelled' }],
  [{ errorCode: 'permission' }, { outcome: 'denied' }],
  [{ errorCode: 'camera_unavailable' }, { outcome: 'no_camera' }],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, { outcome: 'failed' }],
  [{ assets: [] }, { outcome: 'failed' }],
  [{ assets: [{}] }, { outcome: 'failed' }],
])('the picker answers %j', async (response, result) => {
  launchCamera.mockResolvedValueOnce(response);
  expect(await picker.pick('camera')).toEqual(result);
  launchImageLibrary.mockResolvedValueOnce(response);
  expect(await picker.pick('gallery')).toEqual(result);
});

test('the resizer is asked for a JPEG that is never enlarged and has no metadata', async () => {
  ImageResizer.createResizedImage.mockResolvedValue({ uri: 'file:///cache/1.JPEG', size: 4321 });
  expect(await resizer.toJpeg(uri, { maxEdgePx: 1600, quality: 80 })).toEqual({
    uri: 'file:///cache/1.JPEG',
    bytes: 4321,
  });
  const fit = { mode: 'contain', onlyScaleDown: true };
  const call = [uri, 1600, 1600, 'JPEG', 80, 0, null, false, fit];
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(...call);
});

test('the face check looks for small faces, and a failed check is not "no faces"', async () => {
  FaceDetection.detect
    .mockResolvedValueOnce([])
    .mockResolvedValueOnce([{ frame: {} }, { frame: {} }])
    .mockRejectedValueOnce(new Error('Face detection failed'));
  expect(await faces.countFaces(uri)).toBe(0);
  expect(await faces.countFaces(uri)).toBe(2);
  await expect(faces.countFaces(uri)).rejects.toThrow('Face detection failed');

  const [, options] = FaceDetection.detect.mock.lastCall;
  expect(options.performanceMode).toBe('accurate');
  expect(options.minFaceSize * 1600).toBeLessThan(50);
});
