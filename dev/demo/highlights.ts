import type { UploadTarget } from '@contract/highlights';
import { isFfmpegAvailable } from '../../server/media/ffmpeg';
import type { Demo, DemoUserKey } from './demoUser';
import { renderSceneClip, type SceneClip } from './sceneClip';

interface DemoHighlightSet {
  owner: DemoUserKey;
  jerseyColor?: string;
  /** Oldest first. */
  clips: (SceneClip & { title: string })[];
}

const HIGHLIGHT_SETS: DemoHighlightSet[] = [
  {
    owner: 'maya',
    clips: [
      { title: 'Turning two', scene: 'thrower', durationSec: 5 },
      { title: 'Stealing second', scene: 'runner', durationSec: 4 },
      { title: 'First homer!', scene: 'night', durationSec: 7 },
      { title: 'Backhand stop', scene: 'fielder', durationSec: 5 },
      { title: 'Walk-off double', scene: 'batter', durationSec: 8 },
    ],
  },
  {
    owner: 'marisol',
    jerseyColor: '#6a3f9e',
    clips: [{ title: 'Out at first', scene: 'thrower', durationSec: 4 }],
  },
  {
    owner: 'jordan',
    jerseyColor: '#8c2f39',
    clips: [{ title: 'Deep in the hole', scene: 'fielder', durationSec: 5 }],
  },
  {
    owner: 'luis',
    jerseyColor: '#17696b',
    clips: [{ title: 'Tee drill', scene: 'batter', durationSec: 6 }],
  },
  {
    owner: 'anika',
    jerseyColor: '#6a3f9e',
    clips: [{ title: 'Safe at home', scene: 'runner', durationSec: 4 }],
  },
];

async function uploadHighlightSet(
  { context, users }: Demo,
  { owner, jerseyColor, clips }: DemoHighlightSet,
): Promise<void> {
  const { ffmpegPath, publicUrl } = context.config;
  const user = users[owner];
  for (const { title, ...clip } of clips) {
    const file = await renderSceneClip(ffmpegPath, { ...clip, jerseyColor });
    const { uploadId, uploadUrl } = await user.post<UploadTarget>(
      '/highlights/upload-init',
      { sizeBytes: file.length, contentType: 'video/mp4' },
    );
    await user.put(uploadUrl.slice(publicUrl.length), file);
    await user.post('/highlights', { uploadId, title });
  }
}

export async function seedHighlights(demo: Demo): Promise<void> {
  if (await isFfmpegAvailable(demo.context.config)) {
    await Promise.all(
      HIGHLIGHT_SETS.map(highlightSet =>
        uploadHighlightSet(demo, highlightSet),
      ),
    );
  }
}
