import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { TestProject } from 'vitest/node';

import { dropDatabases, generateDatabaseName } from './databases';
import prepareTemplateDatabase from './globalSetup';

const execFileAsync = promisify(execFile);

/** Prepares what the files of a Vitest run share, and returns its teardown. */
export default async function setUpRun(project: TestProject) {
  const databasePrefix = generateDatabaseName();
  // Inside the project, so that the bundle resolves node_modules.
  const bundleDirectory = join('dist', databasePrefix);
  const bundlePath = join(bundleDirectory, 'server.js');
  await Promise.all([
    execFileAsync('npm', ['run', 'build', '--', bundlePath]),
    prepareTemplateDatabase(),
  ]);
  project.provide('workerDatabasePrefix', databasePrefix);
  project.provide('serverBundlePath', bundlePath);

  return async () => {
    await dropDatabases(databasePrefix);
    await rm(bundleDirectory, { recursive: true });
  };
}
