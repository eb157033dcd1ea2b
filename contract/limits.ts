const KIB = 1024;
const MIB = 1024 * KIB;

/** Text lengths count code points. */
export const LIMITS = {
  jsonBodyBytes: 64 * KIB,
  socketFrameBytes: 16 * KIB,
  pageSize: 100,
  writesPerMinute: 600,
  displayNameLength: 60,
  notesLength: 1000,
  messageLength: 2000,
  photoBytes: 20 * MIB,
  photoPixels: 50_000_000,
  videoBytes: 200 * MIB,
  videoSeconds: 120,
  highlightsPerUser: 20,
  scheduleFileBytes: MIB,
  scheduleFileGames: 500,
  resumeSectionRows: 500,
} as const;
