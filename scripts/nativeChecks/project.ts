import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestContext } from 'node:test';
import { XMLParser } from 'fast-xml-parser';

export const PLATFORMS = ['ios', 'android'] as const;
export const LINK_SCHEME = 'fullnine';
export const TEMPLATE_NAME = /hello ?(world|app)|reactjs\.native\.example/i;
export const FONT_DIRECTORY = 'src/assets/fonts';
export const FONT_NAMES = readdirSync(FONT_DIRECTORY).filter(name =>
  name.endsWith('.ttf'),
);

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
}

/** Returns the distinct values of the first capture group of `pattern`, sorted. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [
    ...new Set(Array.from(text.matchAll(pattern), match => match[1])),
  ].sort();
}

/** Throws if the file is not well-formed. */
export function parseXml<Document>(path: string): Document {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  }).parse(readText(path), true);
}

export function readAdapterSource(): string {
  return listFiles('src/native').map(readText).join('\n');
}

/** Runs a program of node_modules/.bin and returns its standard output. */
export function runTool(
  args: string[],
  environment: NodeJS.ProcessEnv = {},
): string {
  return execFileSync('npx', ['--no-install', ...args], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, ...environment },
  });
}

export function createTemporaryDirectory(test: TestContext): string {
  const directory = mkdtempSync(join(tmpdir(), 'full-nine-native-'));
  test.after(() => rmSync(directory, { recursive: true }));
  return directory;
}
