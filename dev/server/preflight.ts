import { once } from 'node:events';
import { createServer } from 'node:net';
import { Client, escapeIdentifier } from 'pg';

import { getDatabaseUrl, runAdminQuery } from './databaseAdmin';

const UNDEFINED_DATABASE = '3D000';
/** duplicate_database and unique_violation: another server created it first. */
const DATABASE_EXISTS_CODES = ['42P04', '23505'];

/** A failure whose message names the cause and the fix, so it needs no stack trace. */
export class StartupError extends Error {}

export async function assertPortIsFree(
  host: string,
  port: number,
  variableName: string,
): Promise<void> {
  const probeServer = createServer();
  try {
    await once(probeServer.listen(port, host), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to another port.`
        : `Cannot listen on ${host}:${port} (${code}). Check HOST and ${variableName}.`,
    );
  }
  await once(probeServer.close(), 'close');
}

async function createDatabaseIfAbsent(): Promise<void> {
  const client = new Client(getDatabaseUrl());
  try {
    await client.connect();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== UNDEFINED_DATABASE) {
      throw error;
    }
    await runAdminQuery(
      `create database ${escapeIdentifier(String(client.database))}`,
    );
  } finally {
    await client.end();
  }
}

export async function prepareDatabase(): Promise<void> {
  try {
    await createDatabaseIfAbsent();
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    if (!DATABASE_EXISTS_CODES.includes(code)) {
      const { host } = new URL(getDatabaseUrl());
      throw new StartupError(
        `Cannot use PostgreSQL at ${host} (${message || code}). Start it, or set DATABASE_URL to a user that can create databases.`,
      );
    }
  }
}
