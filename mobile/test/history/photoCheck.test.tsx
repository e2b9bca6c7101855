import { act, renderHook } from '@testing-library/react-native';
import { PHOTO } from '@tidyround/core';
import { DeviceContext } from '../../src/device/context';
import { usePhotoCheck } from '../../src/hooks/photos/usePhotoCheck';

/** A device whose JPEGs weigh what `bytesAt` says, and which knows every file that it holds. */
function setUp({ bytesAt = _quality => 1000, ...broken } = {}) {
  const files = new Set<string>();
  const write = (uri: string) => files.add(uri) && uri;
  const steps = {
    pick: async () => ({ outcome: 'picked', uri: write('picked.heic') }),
    toJpeg: jest.fn(async (_, { quality }) => ({
      uri: write(`quality-${quality}.jpg`),
      bytes: bytesAt(quality),
    })),
    countFaces: jest.fn(async () => 0),
    keep: async (uri, folder, name) => files.delete(uri) && write(`${folder}/${name}`),
    discard: async uri => files.delete(uri),
    ...broken,
  };
  const device = { picker: steps, resizer: steps, faces: steps, files: steps, newId: () => 'id' };
  const onChange = jest.fn();
  const { result, unmount } = renderHook(() => usePhotoCheck(onChange), {
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });
  const run = (action, ...args) => act(async () => result.current[action](...args));
  return { result, unmount, run, steps, onChange, left: () => [...files] };
}

const fail = () => Promise.reject(new Error('failed'));

test('the resized JPEG is what is checked, and it joins the form only once confirmed', async () => {
  const { result, run, steps, onChange, left } = setUp();
  await run('pick', 'gallery');
  expect(steps.toJpeg).toHaveBeenCalledWith('picked.heic', { maxEdgePx: 1600, quality: 80 });
  expect(steps.countFaces).toHaveBeenCalledWith('quality-80.jpg');
  expect(onChange).not.toHaveBeenCalled();

  await act(() => Promise.all([result.current.keep(), result.current.keep()]));
  expect(onChange.mock.calls).toEqual([['id.jpg']]);
  expect(left()).toEqual(['outbox/id.jpg']);
});

test('quality steps down until the photo fits in 2 MB', async () => {
  const { run, left } = setUp({ bytesAt: quality => PHOTO.maxBytes + quality - 50 });
  await run('pick', 'camera');
  expect(left()).toEqual(['quality-50.jpg']);
});

test.each([
  ['face', { countFaces: async () => 1 }],
  ['unchecked', { countFaces: fail }],
  ['unreadable', { toJpeg: fail }],
  ['too_large', { bytesAt: () => PHOTO.maxBytes + 1 }],
  ['not_stored', { keep: fail }],
  ['camera_denied', { pick: async () => ({ outcome: 'denied' }) }],
  ['no_camera', { pick: async () => ({ outcome: 'no_camera' }) }],
  ['failed', { pick: async () => ({ outcome: 'failed' }) }],
])('the problem "%s" blocks the photo and leaves no file', async (problem, broken) => {
  const { result, run, onChange, left } = setUp(broken);
  await run('pick', 'camera');
  await run('keep');
  expect(result.current.state).toEqual({ origin: 'camera', step: 'refused', problem });
  expect(onChange).not.toHaveBeenCalled();
  expect(left()).toEqual([]);
});

test('a cancelled retake keeps the photo that had passed', async () => {
  const { result, run, steps, left } = setUp();
  await run('pick', 'camera');
  steps.pick = async () => ({ outcome: 'cancelled' });
  await run('pick', 'camera');
  expect(result.current.state.step).toBe('passed');
  expect(left()).toEqual(['quality-80.jpg']);
});

test('a photo dropped during its check does not come back', async () => {
  let finishCheck;
  const countFaces = () => new Promise(resolve => (finishCheck = resolve));
  const { result, run, left } = setUp({ countFaces });
  await act(async () => {
    result.current.pick('camera');
  });
  expect(result.current.state.step).toBe('checking');
  await run('drop');
  await act(async () => finishCheck(0));
  expect(result.current.state).toBeNull();
  expect(left()).toEqual([]);
});

test('leaving the screen removes an unconfirmed photo', async () => {
  const { run, unmount, left } = setUp();
  await run('pick', 'camera');
  unmount();
  expect(left()).toEqual([]);
});
