import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, findFiles, PROJECT_ROOT, runExpo } from './support';

const EXPORT_TIMEOUT_MS = 600_000;

/** The only Linux binary of hermes-compiler is for x64. */
const BYTECODE_ARGS =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const outputDirectory = createTemporaryDirectory();

/** Returns the path, relative to the project root, of each module in the bundle for platform. */
function listBundledFiles(platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return findFiles(bundleDirectory, '.map')
    .flatMap((sourceMapPath) => JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources)
    .map((source) => source.replace(/^\//, ''));
}

beforeAll(() => {
  const platformArgs = ['--platform', 'ios', '--platform', 'android'];
  runExpo(
    ['export', ...platformArgs, ...BYTECODE_ARGS, '--source-maps', '--output-dir', outputDirectory],
    PROJECT_ROOT,
  );
}, EXPORT_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test.each(['index.ts', 'app/App.tsx', 'app/services/deviceServices.ts'])(
    'contains %s',
    (filePath) => {
      expect(listBundledFiles(platform)).toContain(filePath);
    },
  );

  test.each(['dev/', 'test/', 'node_modules/react-native-web/'])(
    'contains nothing from %s',
    (directory) => {
      const filePaths = listBundledFiles(platform);
      expect(filePaths.filter((filePath) => filePath.startsWith(directory))).toEqual([]);
    },
  );
});
