import { beforeAll, describe, expect, test } from 'vitest';

import {
  addPortraitRotation,
  createClip,
  GRASS_RGB,
  H264_OPTIONS,
  inspectClip,
  measureColorError,
  SKY_RGB,
} from '../support/clips';
import {
  createHighlight,
  downloadFile,
  listUserMediaKeys,
  postHighlight,
} from '../support/media';
import { setUpTestServer } from '../support/setUpTestServer';
import { createUser } from '../support/users';

const MAX_COLOR_ERROR = 20;
const UNTIMED_WEBM = {
  container: 'webm',
  outputOptions: '-c:v libvpx -deadline realtime -live 1',
};

const server = setUpTestServer();

async function processClip(clip: Buffer) {
  const user = await createUser(server);
  const created = await createHighlight(user, { clip });
  await server.waitForJobs();
  const encoded = (await user.get(`/highlights/${created.id}`)).body;
  return {
    created,
    encoded,
    original: await downloadFile(created.videoUrl),
    thumbnail: await downloadFile(created.thumbUrl),
    encode: await downloadFile(encoded.videoUrl),
  };
}

async function expectRefusal(file: Buffer, message: string) {
  const user = await createUser(server);
  const response = await postHighlight(user, file);
  await server.waitForJobs();
  expect(response.status).toBe(400);
  expect(response.body.message).toContain(message);
  expect((await user.get('/highlights')).body.items).toEqual([]);
  expect(listUserMediaKeys(server, user.id)).toEqual([]);
}

describe('a portrait 1080p clip with location and device tags', () => {
  const METADATA_PATTERN = /\+33\.0198|PhoneMaker/;
  let source: Buffer;
  let result: Awaited<ReturnType<typeof processClip>>;
  let encodeReport: Awaited<ReturnType<typeof inspectClip>>;

  beforeAll(async () => {
    source = addPortraitRotation(
      await createClip({
        size: '1920x1080',
        frameRate: 2,
        hasAudio: true,
        container: 'mov',
        outputOptions: `${H264_OPTIONS} -c:a pcm_s16le -metadata location=+33.0198-096.6989/ -metadata make=PhoneMaker -metadata:s:v handler_name=PhoneMaker`,
      }),
    );
    result = await processClip(source);
    encodeReport = await inspectClip(result.encode);
  });

  test('is processing only until it is encoded', () => {
    expect([result.created.processing, result.encoded.processing]).toEqual([
      true,
      false,
    ]);
  });

  test.each(['original', 'thumbnail', 'encode'] as const)(
    'has no tag in its %s',
    file => {
      expect(source.toString('latin1')).toMatch(METADATA_PATTERN);
      expect(result[file].toString('latin1')).not.toMatch(METADATA_PATTERN);
      expect(result[file].includes('loci')).toBe(false);
    },
  );

  test('is encoded as upright 720p H.264 with AAC', () => {
    expect(encodeReport.streams).toMatchObject([
      { codec_name: 'h264', pix_fmt: 'yuv420p', width: 720, height: 1280 },
      { codec_name: 'aac' },
    ]);
  });

  test('has a rotated thumbnail', async () => {
    expect(
      await measureColorError(result.thumbnail, { x: 0.9, y: 0.9 }, SKY_RGB),
    ).toBeLessThan(MAX_COLOR_ERROR);
  });

  test('has its index before its data, so playback starts at once', () => {
    expect(result.original.indexOf('moov')).toBeLessThan(
      result.original.indexOf('mdat'),
    );
  });
});

test.each(['arib-std-b67', 'smpte2084'])(
  'a 0.1 s HEVC clip in %s is tone-mapped',
  async transfer => {
    const toHdr = `zscale=tin=bt709:pin=bt709:min=smpte170m:t=${transfer}:p=bt2020:m=bt2020nc:npl=203,format=yuv420p10le`;
    const { encode } = await processClip(
      await createClip({
        durationSec: 0.1,
        frameRate: 30,
        outputOptions: `-vf ${toHdr} -c:v libx265 -preset ultrafast`,
      }),
    );
    const { streams, firstFrame } = await inspectClip(encode);
    expect(streams[0].color_transfer).toBe('bt709');
    expect(
      await measureColorError(firstFrame, { x: 0.5, y: 0.9 }, GRASS_RGB),
    ).toBeLessThan(MAX_COLOR_ERROR);
  },
);

test('a WebM clip with odd dimensions and no stated duration is measured and encoded', async () => {
  const { encoded } = await processClip(
    await createClip({
      ...UNTIMED_WEBM,
      durationSec: 3,
      outputOptions: `${UNTIMED_WEBM.outputOptions} -s 127x71`,
    }),
  );
  expect(encoded).toMatchObject({ durationSec: 3, processing: false });
});

test('a clip 0.4 s over two minutes is accepted', async () => {
  const clip = await createClip({ durationSec: 120.4, size: '32x18' });
  expect(
    (await createHighlight(await createUser(server), { clip })).durationSec,
  ).toBe(120);
});

test('a 180 s clip is refused', async () => {
  await expectRefusal(
    await createClip({ durationSec: 180, frameRate: 1 }),
    '2 minutes',
  );
});

test('a 180 s clip that states no duration is refused', async () => {
  await expectRefusal(
    await createClip({ ...UNTIMED_WEBM, durationSec: 180, frameRate: 1 }),
    '2 minutes',
  );
});

test.each([
  [
    'an MP4 with its index first',
    'mp4',
    `${H264_OPTIONS} -movflags +faststart`,
  ],
  ['an MP4 with its index last', 'mp4', H264_OPTIONS],
  ['a WebM', 'webm', '-c:v libvpx -deadline realtime'],
])('%s is refused when truncated', async (_name, container, outputOptions) => {
  const clip = await createClip({
    durationSec: 3,
    hasAudio: true,
    container,
    outputOptions,
  });
  await expectRefusal(
    clip.subarray(0, Math.floor(clip.length * 0.6)),
    'incomplete',
  );
});

test('an audio file is refused', async () => {
  await expectRefusal(
    await createClip({ hasAudio: true, outputOptions: '-vn' }),
    'isn’t a video',
  );
});

test('a text file is refused', async () => {
  await expectRefusal(
    Buffer.from('Date,Opponent\n4/10,Storm\n'),
    'isn’t a video',
  );
});
