import which from 'which';

import { getDatabaseUrl, runAdminQuery } from '../dev/server/databaseAdmin';
import { findChromiumPath } from './findChromiumPath';

async function findMissingPrerequisites() {
  const problems = [];
  try {
    await runAdminQuery('select 1');
  } catch (error) {
    const { host } = new URL(getDatabaseUrl());
    problems.push(
      `Cannot use PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  }
  if (!findChromiumPath()) {
    problems.push('Chromium not found. Add it to PATH, or set CHROMIUM_PATH.');
  }
  for (const program of ['ffmpeg', 'ffprobe']) {
    const variableName = `${program.toUpperCase()}_PATH`;
    if (!which.sync(process.env[variableName] ?? program, { nothrow: true })) {
      problems.push(
        `${program} not found. Add it to PATH, or set ${variableName}.`,
      );
    }
  }
  return problems;
}

findMissingPrerequisites().then(problems => {
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exit(1);
  }
});
