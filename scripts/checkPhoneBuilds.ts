// Exports the release bundles for Android and iOS and checks their content, size and permissions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const APP_DIRECTORY = 'apps/mobile';
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, 'dist');
const MEGABYTE = 1_000_000;
const MAX_ANDROID_BYTECODE_MB = 7;
const MAX_ANDROID_ASSETS_MB = 3;
const ALLOWED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'VIBRATE',
  // expo-image-picker's camera needs it on Android 9 and older.
  'WRITE_EXTERNAL_STORAGE',
];

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

interface IntrospectedConfig {
  _internal: {
    modResults: {
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
    };
  };
}

function runExpo(...expoArguments: string[]): string {
  return execFileSync('npx', ['expo', ...expoArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'example.apps.googleusercontent.com',
    },
  });
}

function readJson<T>(path: string): T {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8')) as T;
}

function checkSize(label: string, paths: string[], maxMegabytes: number): void {
  const byteCounts = [...new Set(paths)].map((path) => statSync(join(OUTPUT_DIRECTORY, path)).size);
  const megabytes = byteCounts.reduce((sum, byteCount) => sum + byteCount, 0) / MEGABYTE;
  console.log(`${label}: ${megabytes.toFixed(2)} MB (budget ${maxMegabytes} MB)`);
  assert.ok(megabytes <= maxMegabytes, `${label} exceeds ${maxMegabytes} MB`);
}

function checkBundles(): void {
  // Hermes's compiler ships for x64 Linux and for macOS only.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  runExpo('export', '--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode']));

  const sourceMapPaths = globSync('**/*.map', { cwd: OUTPUT_DIRECTORY });
  assert.equal(sourceMapPaths.length, 2, 'Expected one source map for Android and one for iOS');
  const devSources = sourceMapPaths
    .flatMap((path) => readJson<{ sources: string[] }>(path).sources)
    .filter((source) => !source.includes('node_modules') && /\/(dev|testing)\//.test(source));
  assert.deepEqual(devSources, [], 'A release bundle contains development code');

  const { android } = readJson<{ fileMetadata: { android: PlatformFiles } }>(
    'metadata.json',
  ).fileMetadata;
  checkSize(
    'Android assets',
    android.assets.map(({ path }) => path),
    MAX_ANDROID_ASSETS_MB,
  );
  if (hasHermesCompiler) {
    checkSize('Android bytecode', [android.bundle], MAX_ANDROID_BYTECODE_MB);
  }
}

function checkPermissions(): void {
  const config = JSON.parse(
    runExpo('config', '--type', 'introspect', '--json'),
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
