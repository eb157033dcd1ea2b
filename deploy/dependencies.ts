import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import type { ServerDependencies } from '../server/context';
import { createPool } from '../server/db/database';
import { createLogger } from '../server/logger';
import { DiskMediaStore } from '../server/media/diskStore';
import { isFfmpegAvailable } from '../server/media/ffmpeg';
import type { MediaStore } from '../server/media/store';
import { S3MediaStore } from './s3Store';
import { SettingsError, type Settings } from './settings';
import { SmtpSender } from './smtpSender';

interface ProductionDependencies extends ServerDependencies {
  mailSender: SmtpSender;
}

function createMediaStore(settings: Settings): MediaStore {
  return 'S3_ENDPOINT' in settings
    ? new S3MediaStore({
        endpoint: settings.S3_ENDPOINT,
        bucket: settings.S3_BUCKET,
        accessKey: settings.S3_ACCESS_KEY,
        secretKey: settings.S3_SECRET_KEY,
        region: settings.S3_REGION,
      })
    : new DiskMediaStore(settings.MEDIA_DIR);
}

export function createDependencies(settings: Settings): ProductionDependencies {
  const logger = createLogger(settings.LOG_LEVEL);
  return {
    config: {
      publicUrl: settings.PUBLIC_URL,
      secret: settings.SERVER_SECRET,
      moderatorEmails: settings.MODERATOR_EMAILS,
      contactEmail: settings.CONTACT_EMAIL,
      trustedProxies: settings.TRUSTED_PROXIES,
      appStoreUrl: settings.APP_STORE_URL,
      playStoreUrl: settings.PLAY_STORE_URL,
      ffmpegPath: settings.FFMPEG_PATH,
      ffprobePath: settings.FFPROBE_PATH,
    },
    pool: createPool(
      settings.DATABASE_URL,
      logger,
      settings.DATABASE_POOL_SIZE,
    ),
    clock: { now: () => new Date() },
    logger,
    mailSender: new SmtpSender(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStore: createMediaStore(settings),
  };
}

async function checkWriteAccess(mediaStore: MediaStore): Promise<void> {
  const key = `write-check-${randomUUID()}`;
  await mediaStore.writeFile(key, Readable.from(Buffer.alloc(1)), 1);
  await mediaStore.deleteFile(key);
}

async function checkFfmpeg({ config }: ServerDependencies): Promise<void> {
  if (!(await isFfmpegAvailable(config))) {
    throw new Error(
      `cannot run ${config.ffmpegPath} and ${config.ffprobePath}`,
    );
  }
}

/** Uses each service once. Throws a `SettingsError` that names every one that fails. */
export async function checkDependencies(
  dependencies: ProductionDependencies,
): Promise<void> {
  const { pool, mailSender, mediaStore } = dependencies;
  const storeSetting =
    mediaStore instanceof S3MediaStore
      ? 'S3_ENDPOINT, its bucket or its keys'
      : 'MEDIA_DIR';
  const checksBySetting = {
    DATABASE_URL: pool.query('select 1'),
    SMTP_URL: mailSender.verifyConnection(),
    [storeSetting]: checkWriteAccess(mediaStore),
    'FFMPEG_PATH or FFPROBE_PATH': checkFfmpeg(dependencies),
  };
  const problems: string[] = [];
  await Promise.all(
    Object.entries(checksBySetting).map(([setting, check]) =>
      check.catch(error =>
        problems.push(`${setting} is unusable: ${error.message || error.code}`),
      ),
    ),
  );
  if (problems.length > 0) {
    throw new SettingsError(problems.sort());
  }
}
