import { XML } from 'expo/config-plugins';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, findFiles, PROJECT_ROOT, runExpo } from './support';

const NODE_MODULES = path.join(PROJECT_ROOT, 'node_modules');
const INFO_PLIST = 'ios/Amberline/Info.plist';

const projectCopy = createTemporaryDirectory();

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectCopy, relativePath), 'utf8');
}

/** Merges uses-permission elements in Gradle's order of priority: libraries, main, buildType. */
async function listMergedPermissions(buildType) {
  const manifestPaths = [
    ...findFiles(NODE_MODULES, 'src/main/AndroidManifest.xml'),
    path.join(projectCopy, 'android/app/src/main/AndroidManifest.xml'),
    path.join(projectCopy, `android/app/src/${buildType}/AndroidManifest.xml`),
  ];
  const permissions = new Set();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await XML.readXMLAsync({ path: manifestPath });
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions];
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets/images', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectCopy, name), { recursive: true });
  }
  symlinkSync(NODE_MODULES, path.join(projectCopy, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], projectCopy);
});

describe('Android', () => {
  test('a release build requests no permission', async () => {
    expect(await listMergedPermissions('release')).toEqual([]);
  });

  test('a debug build keeps INTERNET for Metro', async () => {
    expect(await listMergedPermissions('debug')).toContain('android.permission.INTERNET');
  });

  test('backup is off', () => {
    const manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test.each(['splashscreen_background', 'activityBackground'])('%s is black', (colorName) => {
    const colors = readGeneratedFile('android/app/src/main/res/values/colors.xml');
    expect(colors).toContain(`<color name="${colorName}">#000000</color>`);
  });
});

describe('iOS', () => {
  test('Info.plist has no usage description', () => {
    expect(readGeneratedFile(INFO_PLIST)).not.toContain('UsageDescription');
  });

  test('the interface style is dark', () => {
    expect(readGeneratedFile(INFO_PLIST)).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Dark</);
  });

  test('the root view is opaque black', () => {
    const pattern = /RCTRootViewBackgroundColor<\/key>\s*<integer>(\d+)</;
    const [, argbColor] = pattern.exec(readGeneratedFile(INFO_PLIST));
    expect(Number(argbColor)).toBe(0xff000000);
  });
});
