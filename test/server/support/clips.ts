import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';

import { createDevConfig } from '../../../dev/server/devConfig';
import { runInTempDirectory } from '../../../server/media/localFiles';

const execFileAsync = promisify(execFile);
const { ffmpegPath, ffprobePath } = createDevConfig('http://127.0.0.1');

export const H264_OPTIONS = '-c:v libx264 -preset ultrafast';
export const SKY_RGB = [120, 170, 230];
export const GRASS_RGB = [70, 150, 50];

const clipsByCommand = new Map<string, Promise<Buffer>>();

function formatColor(rgb: number[]) {
  return `0x${Buffer.from(rgb).toString('hex')}`;
}

function encodeClip(options: string, container: string) {
  return runInTempDirectory(async directory => {
    const path = join(directory, `clip.${container}`);
    await execFileAsync(ffmpegPath, [...options.split(' '), path]);
    return readFile(path);
  });
}

/** Returns a clip whose top half is `SKY_RGB` and whose bottom half is `GRASS_RGB`. */
export async function createClip({
  durationSec = 1,
  size = '128x72',
  frameRate = 5,
  hasAudio = false,
  container = 'mp4',
  outputOptions = H264_OPTIONS,
} = {}) {
  const picture = `color=${formatColor(SKY_RGB)}:s=${size}:r=${frameRate},drawbox=y=ih/2:c=${formatColor(GRASS_RGB)}:t=fill`;
  const audioInput = hasAudio ? ' -f lavfi -i sine=r=48000' : '';
  const options = `-v error -f lavfi -i ${picture}${audioInput} -t ${durationSec} ${outputOptions}`;
  const command = `${options} clip.${container}`;
  const clip = clipsByCommand.get(command) ?? encodeClip(options, container);
  clipsByCommand.set(command, clip);
  return Buffer.from(await clip);
}

/** Sets the first track's display matrix to a quarter turn clockwise, as a phone does in portrait. */
export function addPortraitRotation(clip: Buffer) {
  const matrixOffset = clip.indexOf('tkhd') + 44;
  const rotatedClip = Buffer.from(clip);
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) =>
    rotatedClip.writeInt32BE(value, matrixOffset + 4 * index),
  );
  return rotatedClip;
}

/** Returns ffprobe's report and the first frame as a player shows it. */
export function inspectClip(clip: Buffer) {
  return runInTempDirectory(async directory => {
    const clipPath = join(directory, 'clip');
    const framePath = join(directory, 'frame.png');
    await writeFile(clipPath, clip);
    const [{ stdout }] = await Promise.all([
      execFileAsync(ffprobePath, [
        '-show_format',
        '-show_streams',
        '-of',
        'json',
        clipPath,
      ]),
      execFileAsync(ffmpegPath, ['-i', clipPath, '-frames:v', '1', framePath]),
    ]);
    return { ...JSON.parse(stdout), firstFrame: await readFile(framePath) };
  });
}

/** Returns the largest channel difference from `expectedRgb` at a point given in fractions of the image. */
export async function measureColorError(
  image: Buffer,
  { x, y }: { x: number; y: number },
  expectedRgb: number[],
) {
  const { data, info } = await sharp(image)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixelIndex =
    Math.floor(y * info.height) * info.width + Math.floor(x * info.width);
  return Math.max(
    ...expectedRgb.map((expected, channel) =>
      Math.abs(data[pixelIndex * info.channels + channel] - expected),
    ),
  );
}
