import sharp from 'sharp';

export function plainImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'seagreen' } });
}

export const smallJpeg = () => plainImage().jpeg().toBuffer();
