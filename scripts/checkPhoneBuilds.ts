// Exports the release bundles for Android and iOS, and checks their content and permissions.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';

import { exportReleaseBundles, runReleaseExpo } from '../dev/harness/releaseBuild';

const ALLOWED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  // expo-image-picker's camera needs it on Android 9 and older.
  'WRITE_EXTERNAL_STORAGE',
];

/** Gradle merges these into the app's manifest. Those of Maven dependencies are not covered. */
const LIBRARY_MANIFESTS = 'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml';

type ManifestElement = { $: Record<string, string> };

interface AndroidManifest {
  'uses-permission': ManifestElement[];
  application: ManifestElement[];
}

interface IntrospectedConfig {
  _internal: { modResults: { android: { manifest: { manifest: AndroidManifest } } } };
}

function checkBundles(): void {
  const sourceMapPaths = globSync(`${exportReleaseBundles('all')}/**/*.map`);
  assert.equal(sourceMapPaths.length, 2, 'Expected one source map for Android and one for iOS');
  const devSources = sourceMapPaths
    .flatMap((path) => (JSON.parse(readFileSync(path, 'utf8')) as { sources: string[] }).sources)
    .filter((source) => !source.includes('node_modules') && /\/(dev|testing)\//.test(source));
  assert.deepEqual(devSources, [], 'A release bundle contains development code');
}

function listLibraryPermissions(): string[] {
  return globSync(LIBRARY_MANIFESTS)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map(([, name = '']) => name);
}

function checkManifest(): void {
  const config = JSON.parse(
    runReleaseExpo('config', '--type', 'introspect', '--json'),
  ) as IntrospectedConfig;
  const { application, 'uses-permission': permissions } =
    config._internal.modResults.android.manifest.manifest;
  const getName = ({ $ }: ManifestElement) => $['android:name'] ?? '';
  const blockedNames = permissions.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  const unexpectedPermissions = [...permissions.map(getName), ...listLibraryPermissions()]
    .filter((name) => !blockedNames.includes(name))
    .map((name) => name.replace('android.permission.', ''))
    .filter((name) => !ALLOWED_ANDROID_PERMISSIONS.includes(name));
  assert.deepEqual(unexpectedPermissions, [], 'The Android manifest asks for unused permissions');
  assert.notEqual(
    application[0]?.$['android:usesCleartextTraffic'],
    'true',
    'The release manifest allows cleartext HTTP',
  );
}

checkBundles();
checkManifest();
console.log('The Android and iOS bundles export without development code or extra permissions.');
