import { join } from 'node:path';

import { isVideoTooLong } from '@contract/highlights';
import type { ServerConfig } from '../config';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { runMediaTask } from '../media/concurrency';
import {
  extractThumbnail,
  isFfmpegAvailable,
  probeVideo,
  stripVideo,
  type VideoFile,
} from '../media/ffmpeg';
import { getHighlightDirectoryKey, getUploadKey } from '../media/keys';
import { copyToStore, runInTempDirectory } from '../media/localFiles';
import { ProcessExitError } from '../media/subprocess';
import { RejectedUploadError } from './errors';

const MAX_FRAME_PIXELS = 8192 * 4320;

interface HighlightFiles {
  videoKey: string;
  thumbKey: string;
  durationSec: number;
}

async function probeAcceptableVideo(
  config: ServerConfig,
  path: string,
): Promise<VideoFile> {
  const video = await probeVideo(config, path);
  if (!video) {
    throw new RejectedUploadError(400, 'highlights.errors.unreadable_video');
  }
  if (isVideoTooLong(video.durationSec)) {
    throw new RejectedUploadError(400, 'validation.highlights.video_too_long');
  }
  if (video.pixelCount > MAX_FRAME_PIXELS) {
    throw new RejectedUploadError(400, 'highlights.errors.resolution_too_high');
  }
  return video;
}

async function prepareVideo(
  config: ServerConfig,
  sourcePath: string,
  directory: string,
): Promise<{ video: VideoFile; thumbnailPath: string }> {
  try {
    const source = await probeAcceptableVideo(config, sourcePath);
    const stripped = await stripVideo(
      config,
      source,
      join(directory, 'original'),
    );
    if (stripped.isTruncated) {
      throw new RejectedUploadError(400, 'highlights.errors.truncated_video');
    }
    // The source may state a false duration or none; that of the remux is measured.
    const video = await probeAcceptableVideo(config, stripped.path);
    const thumbnailPath = join(directory, 'thumbnail.jpg');
    await extractThumbnail(config, video, thumbnailPath);
    return { video, thumbnailPath };
  } catch (error) {
    if (error instanceof ProcessExitError) {
      throw new RejectedUploadError(400, 'highlights.errors.unreadable_video');
    }
    if (error instanceof ApiError || (await isFfmpegAvailable(config))) {
      throw error;
    }
    throw new ApiError(503, 'highlights.errors.ffmpeg_unavailable');
  }
}

/** Validates an uploaded video, then stores a stripped copy and a thumbnail. */
export async function ingestUpload(
  { config, mediaStore }: Context,
  ownerId: string,
  uploadId: string,
): Promise<HighlightFiles> {
  const uploadKey = getUploadKey(ownerId, uploadId);
  const directoryKey = getHighlightDirectoryKey(ownerId, uploadId);
  if ((await mediaStore.getFileSize(uploadKey)) === null) {
    throw new ApiError(400, 'highlights.errors.upload_incomplete');
  }
  return runMediaTask(() =>
    runInTempDirectory(async directory => {
      const sourcePath = await mediaStore.getLocalPath(uploadKey, directory);
      const { video, thumbnailPath } = await prepareVideo(
        config,
        sourcePath,
        directory,
      );
      return {
        videoKey: await copyToStore(mediaStore, video.path, directoryKey),
        thumbKey: await copyToStore(mediaStore, thumbnailPath, directoryKey),
        durationSec: Math.max(1, Math.round(video.durationSec)),
      };
    }),
  );
}
