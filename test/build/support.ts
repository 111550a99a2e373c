import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

/** Returns a new directory, which is deleted after the last test of the calling file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'amberline-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** Returns the absolute path of each file under directory whose path ends with suffix. */
export function findFiles(directory, suffix) {
  return readdirSync(directory, { recursive: true })
    .filter((filePath) => filePath.endsWith(path.normalize(suffix)))
    .map((filePath) => path.join(directory, filePath));
}

export function runExpo(args, workingDirectory) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    stdio: 'pipe',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}
