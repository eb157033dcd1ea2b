import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type CameraOptions,
  type ErrorCode,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';

import { moveToCache } from '@/native/cachedFiles';
import type {
  FilePicker,
  MediaSource,
  PickedFile,
  PickedVideo,
  PickFailure,
  PickResult,
} from '@/type/device';
import { LIMITS } from '@contract/limits';

const VIDEO_OPTIONS: CameraOptions = {
  mediaType: 'video',
  durationLimit: LIMITS.videoSeconds,
  // Skips a slow conversion on iOS, since the server transcodes.
  assetRepresentationMode: 'current',
};
const PHOTO_OPTIONS: CameraOptions = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.9,
};
const FAILURES_BY_ERROR_CODE: Record<ErrorCode, PickFailure> = {
  permission: 'permissionDenied',
  camera_unavailable: 'noCamera',
  others: 'unreadable',
};

async function createPickedFile(
  temporaryUri: string,
  name: string,
  contentType: string | null | undefined,
): Promise<PickedFile> {
  const { uri, size } = await moveToCache(temporaryUri, name);
  return {
    name,
    uri,
    sizeBytes: size,
    contentType: contentType ?? 'application/octet-stream',
    body: { uri },
  };
}

async function launchPicker(
  source: MediaSource,
  options: CameraOptions,
): Promise<ImagePickerResponse> {
  if (source === 'library') {
    return launchImageLibrary(options);
  }
  // With camera access blocked, iOS would show a black viewfinder and report no error.
  if (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) === 'blocked'
  ) {
    return { errorCode: 'permission' };
  }
  return launchCamera(options);
}

async function pickMedia(
  source: MediaSource,
  options: CameraOptions,
): Promise<PickResult<PickedVideo>> {
  const { didCancel, errorCode, assets } = await launchPicker(source, options);
  if (didCancel) {
    return { status: 'cancelled' };
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    return {
      status: 'failed',
      reason: FAILURES_BY_ERROR_CODE[errorCode ?? 'others'],
    };
  }
  const file = await createPickedFile(
    asset.uri,
    asset.fileName ?? options.mediaType,
    asset.type,
  );
  // Android reports an unknown duration as 0.
  return {
    status: 'picked',
    file: { ...file, durationSec: asset.duration || null },
  };
}

async function pickDocument(): Promise<PickResult> {
  // No type filter, because file providers label CSV and ICS files inconsistently.
  const [{ uri, name, type }] = await pick();
  const fileName = name ?? 'schedule';
  // A cloud provider's content URI has no reliable size.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    return { status: 'failed', reason: 'unreadable' };
  }
  return {
    status: 'picked',
    file: await createPickedFile(copy.localUri, fileName, type),
  };
}

function convertPickError(error: unknown): PickResult<never> {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED
    ? { status: 'cancelled' }
    : { status: 'failed', reason: 'unreadable' };
}

export const picker: FilePicker = {
  pickVideo: source => pickMedia(source, VIDEO_OPTIONS).catch(convertPickError),
  pickPhoto: source => pickMedia(source, PHOTO_OPTIONS).catch(convertPickError),
  pickScheduleFile: () => pickDocument().catch(convertPickError),
};
