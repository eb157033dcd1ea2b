import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { clearCachedFiles } from '@/native/cachedFiles';
import { picker } from '@/native/picker';
import { sharing } from '@/native/sharing';
import { contentsByUri } from '../support/fileSystem';

const TEMPORARY_URI = 'file:///tmp/picked';
const VIDEO_ASSET = {
  uri: TEMPORARY_URI,
  fileName: 'IMG_1.MOV',
  type: 'video/quicktime',
  duration: 89.6,
};
const ROSTER = {
  name: '12U/14U roster.csv',
  contentType: 'text/csv',
  text: 'José Peña',
};

beforeEach(() => {
  contentsByUri.clear();
  contentsByUri.set(TEMPORARY_URI, Buffer.alloc(2048));
});

describe('picker', () => {
  test.each([
    ['library', launchImageLibrary],
    ['camera', launchCamera],
  ])('returns a %s video as a file reference', async (source, launch) => {
    launch.mockResolvedValue({ assets: [VIDEO_ASSET] });
    const { file } = await picker.pickVideo(source);

    expect(file).toMatchObject({
      sizeBytes: 2048,
      durationSec: 89.6,
      contentType: 'video/quicktime',
    });
    expect(file.body).toEqual({ uri: [...contentsByUri.keys()][0] });
  });

  test('treats a duration of 0 as unknown', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ ...VIDEO_ASSET, duration: 0 }],
    });
    expect((await picker.pickVideo('library')).file.durationSec).toBeNull();
  });

  test.each([
    [{ didCancel: true }, { status: 'cancelled' }],
    [
      { errorCode: 'permission' },
      { status: 'failed', reason: 'permissionDenied' },
    ],
    [
      { errorCode: 'camera_unavailable' },
      { status: 'failed', reason: 'noCamera' },
    ],
    [{ errorCode: 'others' }, { status: 'failed', reason: 'unreadable' }],
    [{ assets: [] }, { status: 'failed', reason: 'unreadable' }],
    [
      { assets: [{ uri: 'file:///absent' }] },
      { status: 'failed', reason: 'unreadable' },
    ],
  ])('converts the reply %j', async (reply, expected) => {
    launchCamera.mockResolvedValue(reply);
    expect(await picker.pickPhoto('camera')).toEqual(expected);
  });

  test('needs the camera permission on iOS only', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });
    await request.withImplementation(
      async () => 'blocked',
      async () => {
        expect(await picker.pickVideo('camera')).toEqual(
          Platform.select({
            ios: { status: 'failed', reason: 'permissionDenied' },
            android: { status: 'cancelled' },
          }),
        );
      },
    );
  });

  test('measures a schedule file whose provider gives no size or type', async () => {
    pick.mockResolvedValue([
      { uri: 'content://drive/1', name: 'spring.csv', size: null, type: null },
    ]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: TEMPORARY_URI },
    ]);

    expect((await picker.pickScheduleFile()).file).toMatchObject({
      name: 'spring.csv',
      sizeBytes: 2048,
      contentType: 'application/octet-stream',
    });
  });

  test('reports a schedule file that cannot be copied', async () => {
    pick.mockResolvedValue([{ uri: 'content://drive/1', name: 'spring.csv' }]);
    keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'offline' },
    ]);
    expect(await picker.pickScheduleFile()).toEqual({
      status: 'failed',
      reason: 'unreadable',
    });
  });

  test('reports a cancelled file dialog', async () => {
    pick.mockRejectedValue(
      Object.assign(new Error(), { code: 'OPERATION_CANCELED' }),
    );
    expect(await picker.pickScheduleFile()).toEqual({ status: 'cancelled' });
  });
});

describe('sharing', () => {
  test('shares text as a file with a safe name', async () => {
    await sharing.shareTextFile(ROSTER);
    const [{ url }] = Share.open.mock.lastCall;

    expect(url).toMatch(/\/12U-14U roster\.csv$/);
    expect(contentsByUri.get(url).toString()).toBe('José Peña');
  });

  test('shares a captured view as a PNG file', async () => {
    captureRef.mockResolvedValue(btoa('pixels'));
    await sharing.shareViewImage({ current: null }, 'card');
    const [{ url }] = Share.open.mock.lastCall;

    expect(url).toMatch(/\/card\.png$/);
    expect(contentsByUri.get(url).toString()).toBe('pixels');
  });

  test('resolves when the user dismisses the sheet', async () => {
    Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true };
    });
    await expect(
      sharing.shareLink({
        title: 'Tryout',
        url: 'https://fullnine.example/e/1',
      }),
    ).resolves.toBeUndefined();
  });
});

test('clearCachedFiles deletes picked files, shared files and downloaded images', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [VIDEO_ASSET] });
  await picker.pickVideo('library');
  await sharing.shareTextFile(ROSTER);
  await clearCachedFiles();

  expect(contentsByUri.size).toBe(0);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
