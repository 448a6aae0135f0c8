import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from '@jest/globals';
import { execFileSync } from 'node:child_process';
import { expo, ROOT } from '../../tools/expo';

let generated;

beforeAll(() => {
  generated = JSON.parse(expo('config', '--type=introspect', '--json'))._internal.modResults;
});

function autolinking(command, platform) {
  const cli = require.resolve('expo/bin/autolinking');
  const args = [cli, command, `--platform=${platform}`, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: ROOT, encoding: 'utf8' }));
}

/** The packages whose native code goes into the app. */
const linkedPackages = (platform) => [
  ...autolinking('resolve', platform).modules.map(({ packageName }) => packageName),
  ...Object.keys(autolinking('react-native-config', platform).dependencies),
];

/** Gradle merges these into the app's manifest, unless that removes them. */
function permissionsOf(packageName) {
  const file = path.join(ROOT, 'node_modules', packageName, 'android/src/main/AndroidManifest.xml');
  const xml = existsSync(file) ? readFileSync(file, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name);
}

describe('Info.plist', () => {
  // NSAllowsLocalNetworking misses names such as pc.lan, and makes iOS ignore the wider key.
  test('allows plain HTTP to any host, and has no key that overrides that', () => {
    expect(generated.ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: true,
    });
  });

  test('explains the local network, and asks for nothing else', () => {
    const { infoPlist, entitlements } = generated.ios;
    expect(infoPlist.NSLocalNetworkUsageDescription).toMatch(/xLights.*controllers.*local network/);
    const requests = Object.keys(infoPlist).filter((key) =>
      /UsageDescription|BackgroundModes|Bonjour|FileSharing/.test(key),
    );
    expect(requests).toEqual(['NSLocalNetworkUsageDescription']);
    expect(entitlements).toEqual({});
  });

  // A denied local network is recognised by the English words of the system's error.
  test('keeps system errors in English', () => {
    expect(generated.ios.infoPlist).not.toHaveProperty('CFBundleLocalizations');
    expect(generated.ios.infoPlist).not.toHaveProperty('CFBundleAllowMixedLocalizations');
  });
});

describe('AndroidManifest.xml', () => {
  const manifest = () => generated.android.manifest.manifest;

  test('allows plain HTTP to any host, and has no file that overrides that', () => {
    const [{ $: application }] = manifest().application;
    expect(application['android:usesCleartextTraffic']).toBe('true');
    expect(application).not.toHaveProperty('android:networkSecurityConfig');
  });

  test("keeps the web view from checking a controller's pages with Google", () => {
    expect(manifest().application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'android.webkit.WebView.EnableSafeBrowsing', 'android:value': 'false' },
    });
  });

  test('keeps the saved connections out of cloud backups', () => {
    expect(manifest().application[0].$['android:allowBackup']).toBe('false');
  });

  test("ends up with the network permissions only, the libraries' own included", () => {
    const own = manifest()['uses-permission'].map(({ $ }) => $);
    const nameOf = (permission) => permission['android:name'];
    const removed = own.filter((permission) => permission['tools:node'] === 'remove').map(nameOf);
    const merged = [...own.map(nameOf), ...linkedPackages('android').flatMap(permissionsOf)];
    expect(new Set(merged.filter((name) => !removed.includes(name)))).toEqual(
      new Set([
        'android.permission.INTERNET',
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.ACCESS_WIFI_STATE',
      ]),
    );
  });
});

test.each(['ios', 'android'])(
  'native modules are linked on %s, though they are devDependencies',
  (platform) => {
    expect(linkedPackages(platform)).toEqual(
      expect.arrayContaining([
        '@react-native-async-storage/async-storage',
        '@react-native-community/netinfo',
        '@react-native-picker/picker',
        'expo-file-system',
        'expo-keep-awake',
        'expo-print',
        'expo-sharing',
        'react-native-screens',
        'react-native-webview',
      ]),
    );
  },
);
