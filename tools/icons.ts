import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { lightPalette } from '../mobile/src/styles/palette';

const MOBILE = path.resolve(__dirname, '../mobile');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Tidyround/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const logo = readFileSync(path.join(MOBILE, 'src/assets/logo.svg'), 'utf8');
/** A launcher shows the middle two thirds of an adaptive icon's layers. */
const adaptiveMark = logo
  .replace(/<rect id="ground"[^>]*>/, '')
  .replace('viewBox="0 0 96 96"', 'viewBox="-24 -24 144 144"');

function draw(svg: string, pixels: number) {
  return sharp(Buffer.from(svg.replace('<svg', `<svg width="${pixels}" height="${pixels}"`)));
}

async function save(name: string, image: ReturnType<typeof draw>) {
  const file = path.join(MOBILE, name);
  mkdirSync(path.dirname(file), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(file);
}

async function main() {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const folder = `${ANDROID}/mipmap-${density}`;
    await save(`${folder}/ic_launcher.png`, draw(logo, 48 * scale));
    await save(`${folder}/ic_launcher_foreground.png`, draw(adaptiveMark, 108 * scale));
  }
  await save(`${ANDROID}/drawable-xxxhdpi/launch_logo.png`, draw(logo, 96 * DENSITIES.xxxhdpi));

  // iOS rounds the corners itself, and the App Store refuses an icon with transparency.
  const square = draw(logo, 1024).flatten({ background: lightPalette.primary });
  await save(`${IOS}/AppIcon.appiconset/icon.png`, square);
  for (const scale of [2, 3]) {
    await save(`${IOS}/LaunchLogo.imageset/logo@${scale}x.png`, draw(logo, 96 * scale));
  }
}

void main();
