import { execFile } from 'node:child_process';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const MAX_BYTECODE_MB = 9;
export const HAS_HERMES_COMPILER = !(
  process.platform === 'linux' && process.arch === 'arm64'
);

const BYTES_PER_MB = 1_000_000;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const execFileAsync = promisify(execFile);

export function getSizeMb(path: string): number {
  return Number((statSync(path).size / BYTES_PER_MB).toFixed(2));
}

/** Returns the path of the bundle. Its source map has the same path with `.map` appended. */
export async function buildReleaseBundle(
  platform: 'ios' | 'android',
  outputDirectory: string,
): Promise<string> {
  const bundlePath = join(outputDirectory, 'index.bundle');
  await execFileAsync(
    'npx',
    [
      '--no-install',
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // Xcode and Gradle also leave minification to Hermes.
      '--minify=false',
      '--entry-file=index.js',
      '--max-workers=2',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { env: { ...process.env, API_URL: 'https://fullnine.example' } },
  );
  return bundlePath;
}

/** Returns the path of the Hermes bytecode. */
export async function compileBytecode(bundlePath: string): Promise<string> {
  const bytecodePath = `${bundlePath}.hbc`;
  await execFileAsync(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
}
