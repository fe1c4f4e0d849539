import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { COLORS } from '../src/config/theme';
import { runCommand } from './support/commandLine';

interface ImageSpec {
  outputPath: string;
  /** In pixels. */
  size: number;
  /** The diameter of the mark's bounding circle, as a fraction of `size`. */
  markRatio: number;
  background?: 'square' | 'circle';
}

const MARK_PATH = 'assets/mark.svg';
const MARK_RENDER_SIZE = 2048;
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Chalktrail/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

/** Android 12 draws a splash icon at 288 dp and masks it to a circle of 192 dp. iOS matches it. */
function createLaunchSpec(outputPath: string, scale: number): ImageSpec {
  return { outputPath, size: 288 * scale, markRatio: 176 / 288 };
}

function listAndroidSpecs(): ImageSpec[] {
  return Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => [
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      size: 48 * scale,
      markRatio: 0.84,
      background: 'circle',
    },
    {
      // An adaptive icon is 108 dp, of which a circle of 66 dp is never masked.
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      size: 108 * scale,
      markRatio: 60 / 108,
    },
    createLaunchSpec(
      `${ANDROID_RESOURCES}/drawable-${density}/launch_mark.png`,
      scale,
    ),
  ]);
}

function listIosSpecs(): ImageSpec[] {
  return [
    {
      outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
      size: 1024,
      markRatio: 0.92,
      background: 'square',
    },
    ...IOS_SCALES.map(scale =>
      createLaunchSpec(
        `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
        scale,
      ),
    ),
  ];
}

function createBackgroundSvg({ size, background }: ImageSpec): Buffer {
  const fill = background ? COLORS.board : 'none';
  const cornerRadius = background === 'circle' ? size / 2 : 0;
  return Buffer.from(
    `<svg width="${size}" height="${size}"><rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${fill}"/></svg>`,
  );
}

async function writeImage(mark: Buffer, spec: ImageSpec): Promise<void> {
  const scaledMark = await sharp(mark)
    .resize(Math.round(spec.size * spec.markRatio))
    .toBuffer();
  const image = sharp(createBackgroundSvg(spec)).composite([
    { input: scaledMark },
  ]);
  // The App Store rejects an icon with an alpha channel.
  if (spec.background === 'square') {
    image.removeAlpha();
  }
  mkdirSync(path.dirname(spec.outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(spec.outputPath);
}

runCommand(async () => {
  // Rendered once and scaled down, so that the chalk grain is the same at every size.
  const mark = await sharp(MARK_PATH).resize(MARK_RENDER_SIZE).png().toBuffer();
  for (const spec of [...listAndroidSpecs(), ...listIosSpecs()]) {
    await writeImage(mark, spec);
    console.log(spec.outputPath);
  }
});
