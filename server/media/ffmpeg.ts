import * as v from 'valibot';

import { LIMITS } from '@contract/limits';
import { MINUTE_MS } from '@contract/time';
import type { ServerConfig } from '../config';
import { createStorageError } from './storeFile';
import { runProcess, type ProcessLimits } from './subprocess';

const REQUEST_LIMITS: ProcessLimits = { timeoutMs: MINUTE_MS, niceness: 5 };
const ENCODE_LIMITS: ProcessLimits = {
  timeoutMs: 30 * MINUTE_MS,
  niceness: 10,
};

/** Stops a playlist disguised as a video from reading other files or the network. */
const INPUT_OPTIONS = '-protocol_whitelist file -format_whitelist mov,matroska';
/** Keeps one video and one audio stream, and drops tags, chapters and data tracks. */
const STRIP_OPTIONS =
  '-map 0:V:0 -map 0:a:0? -map_metadata -1 -map_chapters -1';
const ENCODE_OPTIONS =
  '-c:v libx264 -preset veryfast -crf 23 -maxrate 5M -bufsize 10M -profile:v high -fpsmax 60 -c:a aac -b:a 128k -ac 2 -movflags +faststart';

/** Some cameras write GPS and device data in SEI units, inside the video stream. */
const COPY_OPTIONS_BY_CODEC: Record<string, string> = {
  h264: '-c:v copy -bsf:v filter_units=remove_types=6',
  // Apple's players require the hvc1 tag.
  hevc: '-c:v copy -bsf:v filter_units=remove_types=39|40 -tag:v hvc1',
};
const CONTAINERS_BY_CODEC: Record<string, string> = {
  av1: 'mp4',
  h264: 'mp4',
  hevc: 'mp4',
  vp8: 'webm',
  vp9: 'mp4',
};

const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
const TONE_MAP_FILTERS = [
  'zscale=t=linear:npl=203',
  'format=gbrpf32le',
  'zscale=p=bt709',
  'tonemap=mobius:desat=0:peak=4.9',
  'zscale=t=bt709:m=bt709:r=tv',
  'format=yuv420p',
];

/** The MP4 and Matroska demuxers log these for a truncated file, and ffmpeg still exits with 0. */
const TRUNCATION_PATTERN = /partial file|File ended prematurely/;

const WRITE_FAILURE_PATTERN =
  /No space left on device|quota exceeded|File too large/i;

const probeOutputSchema = v.object({
  format: v.object({ duration: v.optional(v.string()) }),
  streams: v.array(
    v.object({
      codec_type: v.optional(v.string()),
      codec_name: v.optional(v.string(), 'unknown'),
      color_transfer: v.optional(v.string(), 'unknown'),
      width: v.optional(v.number(), 0),
      height: v.optional(v.number(), 0),
      disposition: v.object({ attached_pic: v.number() }),
    }),
  ),
});

export interface VideoFile {
  path: string;
  /** As stated by the container; 0 for a browser's recording, which states none. */
  durationSec: number;
  videoCodec: string;
  audioCodec: string | undefined;
  pixelCount: number;
  isHdr: boolean;
}

/** ffmpeg exits with 0 and leaves a truncated file if the disk fills as it finishes. */
function checkOutputWritten(stderr: string): void {
  const [reason] = stderr.match(WRITE_FAILURE_PATTERN) ?? [];
  if (reason) {
    throw createStorageError(new Error(`ffmpeg cannot write: ${reason}`));
  }
}

/** `options` is split at spaces, so it must hold no path and no user input. */
async function runFfmpeg(
  config: ServerConfig,
  input: { path: string; options?: string },
  output: { path: string; options: string },
  limits: ProcessLimits,
): Promise<{ stderr: string }> {
  const inputOptions = `-v error -nostdin ${INPUT_OPTIONS} ${input.options ?? ''}`;
  const inputArgs = [...inputOptions.trim().split(' '), '-i', input.path];
  const outputArgs = [...output.options.split(' '), output.path];
  const args = [...inputArgs, ...outputArgs];
  const result = await runProcess(config.ffmpegPath, args, limits).catch(
    (error: Error) => {
      checkOutputWritten(error.message);
      throw error;
    },
  );
  checkOutputWritten(result.stderr);
  return result;
}

/** Gives square pixels and even dimensions, at most 16:9 of `shortSide` in either orientation, in SDR. */
function buildVideoFilters(video: VideoFile, shortSide: number): string {
  const factor = `min(1,min(${shortSide}/min(iw*sar,ih),${shortSide}*16/9/max(iw*sar,ih)))`;
  const scale = `scale=w='2*round(iw*sar*${factor}/2)':h='2*round(ih*${factor}/2)'`;
  return [scale, 'setsar=1', ...(video.isHdr ? TONE_MAP_FILTERS : [])].join();
}

export async function isFfmpegAvailable(
  config: ServerConfig,
): Promise<boolean> {
  const results = await Promise.allSettled(
    [config.ffmpegPath, config.ffprobePath].map(programPath =>
      runProcess(programPath, ['-version'], REQUEST_LIMITS),
    ),
  );
  return results.every(result => result.status === 'fulfilled');
}

/** Returns null if the file has no video stream. */
export async function probeVideo(
  config: ServerConfig,
  path: string,
): Promise<VideoFile | null> {
  const options = `-v error ${INPUT_OPTIONS} -show_format -show_streams -of json`;
  const { stdout } = await runProcess(
    config.ffprobePath,
    [...options.split(' '), path],
    REQUEST_LIMITS,
  );
  const { format, streams } = v.parse(probeOutputSchema, JSON.parse(stdout));
  const videoStream = streams.find(
    stream => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  if (!videoStream) {
    return null;
  }
  return {
    path,
    durationSec: Number(format.duration ?? 0),
    videoCodec: videoStream.codec_name,
    audioCodec: streams.find(stream => stream.codec_type === 'audio')
      ?.codec_name,
    pixelCount: videoStream.width * videoStream.height,
    isHdr: HDR_TRANSFERS.includes(videoStream.color_transfer),
  };
}

/**
 * Remuxes `video` without its metadata, to `outputStem` plus the extension of
 * a container that takes its codec. Stops a few seconds past the length limit.
 */
export async function stripVideo(
  config: ServerConfig,
  video: VideoFile,
  outputStem: string,
): Promise<{ path: string; isTruncated: boolean }> {
  const container = CONTAINERS_BY_CODEC[video.videoCodec] ?? 'mov';
  const containerOptions =
    container === 'webm'
      ? `-c:a ${video.audioCodec === 'opus' ? 'copy' : 'libopus'}`
      : `-c:a ${video.audioCodec === 'aac' ? 'copy' : 'aac'} -movflags +faststart`;
  const copyOptions = COPY_OPTIONS_BY_CODEC[video.videoCodec] ?? '-c:v copy';
  const output = {
    path: `${outputStem}.${container}`,
    options: `${STRIP_OPTIONS} ${copyOptions} ${containerOptions} -t ${LIMITS.videoSeconds + 5}`,
  };
  const { stderr } = await runFfmpeg(config, video, output, REQUEST_LIMITS);
  return { path: output.path, isTruncated: TRUNCATION_PATTERN.test(stderr) };
}

/** Writes the last keyframe of the first third as a JPEG. An exact seek can miss every frame of a short clip. */
export async function extractThumbnail(
  config: ServerConfig,
  video: VideoFile,
  outputPath: string,
): Promise<void> {
  const seekSec = (video.durationSec / 3).toFixed(3);
  // The pass through RGB converts the video's color matrix to that of JPEG.
  const filters = `setpts=0,${buildVideoFilters(video, 540)},format=rgb24,format=yuvj420p`;
  await runFfmpeg(
    config,
    { path: video.path, options: `-noaccurate_seek -ss ${seekSec}` },
    {
      path: outputPath,
      options: `-map 0:V:0 -vf ${filters} -frames:v 1 -q:v 4 -abort_on empty_output`,
    },
    REQUEST_LIMITS,
  );
}

/** Writes an upright 720p H.264 and AAC file. */
export async function encodeVideo(
  config: ServerConfig,
  video: VideoFile,
  outputPath: string,
): Promise<void> {
  const filters = `${buildVideoFilters(video, 720)},format=yuv420p`;
  await runFfmpeg(
    config,
    video,
    {
      path: outputPath,
      options: `${STRIP_OPTIONS} -vf ${filters} ${ENCODE_OPTIONS}`,
    },
    ENCODE_LIMITS,
  );
}
