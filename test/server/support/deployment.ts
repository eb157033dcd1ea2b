import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { inject } from 'vitest';

import { createApiClient } from './apiClient';
import { createTestDatabase } from './databases';
import { startSmtpServer } from './smtpServer';
import { closeWorkerPool } from './workerPool';

type Environment = Record<string, string | undefined>;

function spawnServer(env: Environment) {
  const child = spawn(process.execPath, [inject('serverBundlePath')], { env });
  const outputLines: string[] = [];
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const startEntry = new Promise<{ port?: number }>(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      createInterface(stream).on('line', line => {
        outputLines.push(line);
        if (line.includes('"msg":"server started"')) {
          resolve(JSON.parse(line));
        }
      });
    }
  });
  return {
    outputLines,
    exitCode,
    startEntry,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/**
 * Gives the built production server a database, an SMTP server and a
 * media directory. Pass `template0` as `templateName` for an empty database.
 */
export async function createDeployment(templateName?: string) {
  await closeWorkerPool();
  const database = await createTestDatabase(templateName);
  const mailbox = await startSmtpServer();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'full-nine-media-'));

  const { PATH, FFMPEG_PATH, FFPROBE_PATH, PGPASSWORD, HOME } = process.env;
  const settings = {
    PATH,
    FFMPEG_PATH,
    FFPROBE_PATH,
    PGPASSWORD,
    HOME,
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '8',
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SERVER_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'mail@example.com',
    CONTACT_EMAIL: 'help@example.com',
    MODERATOR_EMAILS: 'moderator@example.com',
    MEDIA_DIR: mediaDirectory,
  };
  const processes: ReturnType<typeof spawnServer>[] = [];

  function spawnProcess(overrides: Environment = {}) {
    const serverProcess = spawnServer({ ...settings, ...overrides });
    processes.push(serverProcess);
    return serverProcess;
  }

  /** Resolves once the server has started. `createUser` and similar helpers accept the result. */
  async function startServer(overrides: Environment = {}) {
    const serverProcess = spawnProcess(overrides);
    const { port } = await Promise.race([
      serverProcess.startEntry,
      serverProcess.exitCode.then(code => {
        throw new Error(
          `Server exited with code ${code}:\n${serverProcess.outputLines.join('\n')}`,
        );
      }),
    ]);
    const url = `http://127.0.0.1:${port}`;
    return {
      ...serverProcess,
      port,
      url,
      mailbox,
      mediaDirectory,
      clock: { now: () => new Date() },
      anonymous: createApiClient(url),
    };
  }

  async function killServers() {
    await Promise.all(processes.splice(0).map(({ stop }) => stop('SIGKILL')));
  }

  async function destroy() {
    await killServers();
    await mailbox.close();
    await database.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  return {
    databaseUrl: database.url,
    spawnProcess,
    startServer,
    killServers,
    destroy,
  };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
