// Checks the output of `expo export` and of the config plugins. Neither needs a platform SDK.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTE_COUNT = 10_000_000;
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

interface XmlElement {
  readonly $: Readonly<Record<string, string>>;
}

interface PluginResults {
  readonly android: {
    manifest: { manifest: Record<'uses-permission' | 'application', XmlElement[]> };
  };
  readonly ios: { infoPlist: Record<string, unknown> };
}

function checkBundle(platform: 'ios' | 'android'): void {
  const directory = path.join('dist/_expo/static/js', platform);
  const [fileName] = readdirSync(directory).filter((name) => name.endsWith('.hbc'));
  const bytecodePath = path.join(directory, fileName);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bytecodePath}.map`, 'utf8'),
  );
  const { size } = statSync(bytecodePath);

  const toolingSources = sources.filter((source) =>
    /^\/(dev|test|e2e|scripts)\/|\/sql\.js\//.test(source),
  );
  assert.deepEqual(toolingSources, [], `The ${platform} bundle contains ${toolingSources}`);
  const threeCount = sources.filter((source) => source.endsWith('/three.core.js')).length;
  assert.equal(threeCount, 1, `The ${platform} bundle contains three ${threeCount} times`);
  const firstImport = sources[sources.indexOf('/index.ts') + 1];
  assert.equal(
    firstImport,
    '/src/root/configureRuntime.ts',
    `The first import of index.ts is ${firstImport}`,
  );
  assert.ok(size <= MAX_BYTECODE_BYTE_COUNT, `The ${platform} bytecode has ${size} bytes`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}

function checkPermissions(): void {
  const config = JSON.parse(execSync('expo config --type introspect --json', { encoding: 'utf8' }));
  const { android, ios }: PluginResults = config._internal.modResults;
  const { manifest } = android.manifest;

  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');

  const permissionKeys = Object.keys(ios.infoPlist).filter((key) =>
    /UsageDescription$|BackgroundModes$/.test(key),
  );
  // expo-dev-client adds this key, and a build phase that removes it from a release build.
  assert.deepEqual(permissionKeys, ['NSLocalNetworkUsageDescription']);
  console.log(`Android permissions: ${permissions.join(', ')}`);
}

checkBundle('ios');
checkBundle('android');
checkPermissions();
