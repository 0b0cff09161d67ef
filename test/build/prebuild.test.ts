import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, runExpo } from '../../dev/node/runCommand';
import { createTemporaryDirectory } from '../../dev/node/temporaryDirectory';

// Prebuild edits package.json, so it runs on a copy of the project.
const directory = createTemporaryDirectory();

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], directory);
});

function readManifest(sourceSet: 'main' | 'release'): string {
  return readFileSync(
    path.join(directory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
    'utf8',
  );
}

/** Applies the additions and removals of each manifest in order, as the manifest merger does. */
function mergePermissions(...manifests: string[]): string[] {
  const permissions = new Set<string>();
  for (const [element, name = ''] of manifests
    .join('')
    .matchAll(/<uses-permission android:name="android\.permission\.(\w+)"[^>]*>/g)) {
    if (element.includes('tools:node="remove"')) permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions].sort();
}

test('an Android release has only the permissions that photos and haptics need', () => {
  expect(mergePermissions(readManifest('main'), readManifest('release'))).toEqual([
    'CAMERA',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('an Android development build can reach Metro', () => {
  expect(mergePermissions(readManifest('main'))).toContain('INTERNET');
});

test('Android cloud backup is off', () => {
  expect(readManifest('main')).toContain('android:allowBackup="false"');
});

test.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
  'iOS explains %s',
  (key) => {
    const infoPlist = readFileSync(path.join(directory, 'ios/BeerDie/Info.plist'), 'utf8');
    expect(infoPlist).toMatch(new RegExp(`<key>${key}</key>\\s*<string>[^<]*your table`));
  },
);
