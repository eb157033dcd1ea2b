import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createDevConfig } from '../../../dev/server/devConfig';
import { waitUntil } from './waitUntil';

const { ffmpegPath } = createDevConfig('http://127.0.0.1');

type FfmpegFault = 'pauseEncodes' | 'failWrites';

/** A file size limit fails a write partway through, as a full disk does. */
const SCRIPT = `#!/bin/sh
case "$*" in *720p.mp4)
  : > "$TMPDIR/encodeStarted"
  while [ -e "$TMPDIR/pauseEncodes" ]; do sleep 0.2; done
esac
if [ -e "$TMPDIR/failWrites" ]; then trap '' XFSZ; ulimit -f 1; fi
exec "${ffmpegPath}" "$@"
`;

/** A server started with `settings` runs the real ffmpeg through a script that injects faults. */
export async function createFfmpegWrapper() {
  const directory = await mkdtemp(join(tmpdir(), 'full-nine-ffmpeg-'));
  const scriptPath = join(directory, 'ffmpeg');
  await writeFile(scriptPath, SCRIPT, { mode: 0o755 });
  return {
    settings: { FFMPEG_PATH: scriptPath, TMPDIR: directory },
    startFault: (fault: FfmpegFault) => writeFile(join(directory, fault), ''),
    endFault: (fault: FfmpegFault) => rm(join(directory, fault)),
    waitForEncode: () =>
      waitUntil(() => existsSync(join(directory, 'encodeStarted'))),
    destroy: () => rm(directory, { recursive: true, maxRetries: 3 }),
  };
}
