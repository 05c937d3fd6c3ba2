import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from './prerequisites';

const APP_DIRECTORY = join(ROOT_DIRECTORY, 'apps', 'mobile');
const EXAMPLE_FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist':
    '<plist><dict><key>REVERSED_CLIENT_ID</key><string>com.googleusercontent.apps.example</string></dict></plist>',
};

/** Runs the Expo CLI on the release app with example vendor settings, and returns its output. */
export function runReleaseExpo(...expoArguments: string[]): string {
  const firebaseDirectory = mkdtempSync(join(tmpdir(), 'yaylov-firebase-'));
  for (const [name, content] of Object.entries(EXAMPLE_FIREBASE_FILES)) {
    writeFileSync(join(firebaseDirectory, name), content);
  }
  try {
    return execFileSync('npx', ['expo', ...expoArguments], {
      cwd: APP_DIRECTORY,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
        EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'example.apps.googleusercontent.com',
        EXPO_PUBLIC_OPERATOR_NAME: 'Example LLC',
        EXPO_PUBLIC_OPERATOR_EMAIL: 'help@example.com',
        GOOGLE_MAPS_ANDROID_API_KEY: 'example-key',
        FIREBASE_CONFIG_DIRECTORY: firebaseDirectory,
      },
    });
  } finally {
    rmSync(firebaseDirectory, { recursive: true });
  }
}

/** Exports the bundles with their source maps, and returns the output directory. */
export function exportReleaseBundles(platform: 'android' | 'all'): string {
  // Hermes's compiler does not ship for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = hasHermesCompiler ? [] : ['--no-bytecode'];
  runReleaseExpo('export', '--platform', platform, '--source-maps', ...options);
  return join(APP_DIRECTORY, 'dist');
}
