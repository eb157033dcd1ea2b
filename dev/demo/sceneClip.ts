import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

import { MINUTE_MS } from '@contract/time';
import { runInTempDirectory } from '../../server/media/localFiles';
import { runProcess } from '../../server/media/subprocess';

const DEFAULT_JERSEY_COLOR = '#204b9b';
const FRAME_RATE = 24;

export interface SceneClip {
  scene: 'batter' | 'fielder' | 'night' | 'runner' | 'thrower';
  durationSec: number;
  jerseyColor?: string;
}

/** Returns an MP4 that pans across a drawing of a ballfield. */
export async function renderSceneClip(
  ffmpegPath: string,
  { scene, durationSec, jerseyColor = DEFAULT_JERSEY_COLOR }: SceneClip,
): Promise<Buffer> {
  const svg = await readFile(`dev/demo/scenes/scene_${scene}.svg`, 'utf8');
  return runInTempDirectory(async directory => {
    const imagePath = join(directory, 'scene.png');
    const clipPath = join(directory, 'scene.mp4');
    await sharp(Buffer.from(svg.replaceAll(DEFAULT_JERSEY_COLOR, jerseyColor)))
      .resize(720, 540)
      .toFile(imagePath);
    const filters = `format=yuv420p,loop=-1:1,crop=640:540:80*t/${durationSec}:0:exact=1`;
    const outputOptions = `-vf ${filters} -t ${durationSec} -preset ultrafast`;
    await runProcess(
      ffmpegPath,
      ['-framerate', `${FRAME_RATE}`, '-i', imagePath].concat(
        outputOptions.split(' '),
        clipPath,
      ),
      { timeoutMs: MINUTE_MS, niceness: 0 },
    );
    return readFile(clipPath);
  });
}
