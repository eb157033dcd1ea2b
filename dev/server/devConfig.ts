import type { ServerConfig } from '../../server/config';

export const MODERATOR_EMAIL = 'moderator@fullnine.example';

export function createDevConfig(publicUrl: string): ServerConfig {
  return {
    publicUrl,
    secret: 'development-only-secret',
    moderatorEmails: [MODERATOR_EMAIL],
    contactEmail: 'help@fullnine.example',
    trustedProxies: [],
    ffmpegPath: process.env.FFMPEG_PATH ?? 'ffmpeg',
    ffprobePath: process.env.FFPROBE_PATH ?? 'ffprobe',
  };
}
