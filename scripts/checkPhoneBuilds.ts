// Exports the release bundles for Android and iOS, and checks their content and permissions.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';

import { exportReleaseBundles, runReleaseExpo } from '../dev/harness/releaseBuild';

const ALLOWED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
  // expo-image-picker's camera needs it on Android 9 and older.
  'WRITE_EXTERNAL_STORAGE',
];

interface IntrospectedConfig {
  _internal: {
    modResults: {
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
    };
  };
}

function checkBundles(): void {
  const sourceMapPaths = globSync(`${exportReleaseBundles('all')}/**/*.map`);
  assert.equal(sourceMapPaths.length, 2, 'Expected one source map for Android and one for iOS');
  const devSources = sourceMapPaths
    .flatMap((path) => (JSON.parse(readFileSync(path, 'utf8')) as { sources: string[] }).sources)
    .filter((source) => !source.includes('node_modules') && /\/(dev|testing)\//.test(source));
  assert.deepEqual(devSources, [], 'A release bundle contains development code');
}

function checkPermissions(): void {
  const config = JSON.parse(
    runReleaseExpo('config', '--type', 'introspect', '--json'),
  ) as IntrospectedConfig;
  const unexpectedPermissions = config._internal.modResults.android.manifest.manifest[
    'uses-permission'
  ]
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', '') ?? '')
    .filter((name) => !ALLOWED_ANDROID_PERMISSIONS.includes(name));
  assert.deepEqual(unexpectedPermissions, [], 'The Android manifest asks for unused permissions');
}

checkBundles();
checkPermissions();
console.log('The Android and iOS bundles export without development code or extra permissions.');
