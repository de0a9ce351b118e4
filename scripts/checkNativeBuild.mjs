// Exports the production iOS and Android bundles, and checks them and the native configuration.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const MAX_BYTECODE_BYTES = 5_500_000;
const APP_DIRECTORY = fileURLToPath(new URL('../apps/mobile', import.meta.url));
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist/native');

function runExpo(...commandArguments) {
  return execFileSync('npx', ['expo', ...commandArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
    maxBuffer: Infinity,
  });
}

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

function checkBundle(platform) {
  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  assert.equal(path.extname(bundlePath), '.hbc');
  assert.ok(
    size < MAX_BYTECODE_BYTES,
    `The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes.`,
  );

  const appSources = readJson(`${bundlePath}.map`).sources.filter(
    (source) => !source.includes('node_modules'),
  );
  assert.ok(
    appSources.some((source) => source.endsWith('/apps/mobile/index.tsx')),
    `The ${platform} bundle lacks the production entry.`,
  );
  assert.deepEqual(
    appSources.filter((source) => /\/(dev|testing)\//.test(source)),
    [],
  );
}

function checkIosConfiguration({ infoPlist }) {
  assert.ok(infoPlist.UIBackgroundModes?.includes('audio'), 'iOS lacks the audio background mode.');
  assert.ok(!infoPlist.NSMicrophoneUsageDescription, 'iOS declares microphone use.');
}

function checkAndroidConfiguration({ manifest: { manifest } }) {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  const serviceTypes = manifest.application[0].service?.map(
    ({ $ }) => $['android:foregroundServiceType'],
  );
  assert.ok(serviceTypes?.includes('mediaPlayback'), 'Android lacks the playback service.');
  assert.ok(
    permissions.includes('android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK'),
    'Android lacks the playback service permission.',
  );
  assert.ok(
    !permissions.includes('android.permission.RECORD_AUDIO'),
    'Android requests the microphone.',
  );
  assert.equal(
    manifest.application[0].$['android:supportsRtl'],
    'false',
    'Android mirrors the layout in right-to-left locales.',
  );
}

const { modResults } = JSON.parse(runExpo('config', '--type', 'introspect', '--json'))._internal;
checkIosConfiguration(modResults.ios);
checkAndroidConfiguration(modResults.android);

runExpo(
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
);
checkBundle('ios');
checkBundle('android');
