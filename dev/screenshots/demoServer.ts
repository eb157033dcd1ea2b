import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { runInTempDirectory } from '../../server/media/localFiles';
import { getDatabaseUrl, runAdminQuery } from '../server/databaseAdmin';

/** Not the ports of `npm run dev`, so that both can run at once. */
const DEFAULT_PORTS = { PORT: '3090', APP_PORT: '5190' };

async function waitForAppUrl({
  stdout,
}: ChildProcessByStdio<null, Readable, null>): Promise<string> {
  for await (const line of createInterface(stdout)) {
    const appUrl = line.match(/running at (\S+)/)?.[1];
    if (appUrl) {
      return appUrl;
    }
  }
  throw new Error('The dev server exited before it printed its URL');
}

/** Calls `task` while the dev server runs on a throwaway database and media directory. */
export function runWithDemoServer(
  task: (appUrl: string) => Promise<void>,
): Promise<void> {
  const databaseName = `full_nine_screenshots_${process.pid}`;
  return runInTempDirectory(async mediaDirectory => {
    const server = spawn(
      process.execPath,
      ['--import', 'tsx', 'dev/server/startAll.ts'],
      {
        stdio: ['ignore', 'pipe', 'inherit'],
        env: {
          ...DEFAULT_PORTS,
          ...process.env,
          DATABASE_URL: getDatabaseUrl(databaseName),
          MEDIA_DIR: mediaDirectory,
        },
      },
    );
    const serverExit = once(server, 'exit');
    try {
      await task(await waitForAppUrl(server));
    } finally {
      server.kill();
      await serverExit;
      await runAdminQuery(
        `drop database if exists ${databaseName} with (force)`,
      );
    }
  });
}
