import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';

// Exports the release bundles, and checks their content, their size and the permissions that the app requests.

const MAX_ANDROID_BUNDLE_BYTES = 6_500_000;
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

function runExpo(...expoArguments) {
  const env = { EXPO_PUBLIC_API_URL: 'https://api.ridgecap.example', ...process.env };
  return execFileSync('npx', ['expo', ...expoArguments], {
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

runExpo('export', '--platform', 'ios', '--platform', 'android', '--source-maps');

for (const platform of ['ios', 'android']) {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert(
    sources.some((source) => source.endsWith('services/device/index.ts')),
    `${platform} bundle lacks the device services`,
  );
  assert.deepEqual(
    sources.filter((source) => /^\/?(dev|tests|e2e|server)\//.test(source)),
    [],
    `${platform} bundle contains development code`,
  );

  const { size } = statSync(bundlePath);
  console.log(`${platform} Hermes bundle: ${(size / 1e6).toFixed(2)} MB`);
  if (platform === 'android')
    assert(size <= MAX_ANDROID_BUNDLE_BYTES, `android bundle exceeds ${MAX_ANDROID_BUNDLE_BYTES} bytes`);
}

const { ios, android } = JSON.parse(runExpo('config', '--type', 'introspect', '--json'))._internal.modResults;
assert.deepEqual(
  Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort(),
  IOS_USAGE_KEYS,
);
assert.deepEqual(
  android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort(),
  ANDROID_PERMISSIONS,
);
