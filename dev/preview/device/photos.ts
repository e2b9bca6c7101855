import type { PhotoPicker, PhotoResizer } from '../../../mobile/src/device/photos';
import { readUri } from './files';

/** Camera and gallery both open the browser's file chooser. */
export const picker: PhotoPicker = {
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      function finish() {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file ? { outcome: 'picked', uri: URL.createObjectURL(file) } : { outcome: 'cancelled' },
        );
      }
      Object.assign(input, { type: 'file', accept: 'image/*', hidden: true });
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      document.body.append(input);
      input.click();
    }),
};

export const resizer: PhotoResizer = {
  async toJpeg(uri, { maxEdgePx, quality }) {
    const upright = await createImageBitmap(await readUri(uri));
    const scale = Math.min(1, maxEdgePx / Math.max(upright.width, upright.height));
    const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
    const canvas = new OffscreenCanvas(scaled(upright.width), scaled(upright.height));
    canvas.getContext('2d')?.drawImage(upright, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
    return { uri: URL.createObjectURL(jpeg), bytes: jpeg.size };
  },
};
