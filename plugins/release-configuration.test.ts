import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { colors } from '@/components/theme';

import packageLock from '../package-lock.json';
import packageJson from '../package.json';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const INFO_PLIST = 'ios/Switchyard/Info.plist';

let projectDirectory: string;

// `expo prebuild` generates the native projects from a template in the expo package, and needs no platform SDK.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'switchyard-prebuild-'));
  for (const entry of ['app.json', 'package.json', 'assets/icons', 'plugins']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  execSync('npx expo prebuild --no-install', {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

/** Without the whitespace between XML elements. */
function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8').replace(/>\s+</g, '><');
}

/** Applies the libraries' manifests and then `appManifests`, in the order of priority that Gradle uses. */
async function mergePermissions(appManifests: string[]) {
  const libraryManifests = Object.keys(packageLock.packages).map((directory) =>
    path.join(directory, 'android/src/main/AndroidManifest.xml'),
  );
  const permissions = new Set();
  for (const relativePath of [...libraryManifests.filter(existsSync), ...appManifests]) {
    const { manifest } = await XML.parseXMLAsync(readGeneratedFile(relativePath));
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions];
}

describe('Android', () => {
  test('a release build requests no permission', async () => {
    expect(await mergePermissions([MAIN_MANIFEST, RELEASE_MANIFEST])).toEqual([]);
  });

  test('other builds keep INTERNET to reach Metro', async () => {
    expect(await mergePermissions([MAIN_MANIFEST])).toEqual(['android.permission.INTERNET']);
  });

  test.each([
    ['has the package version', 'android/app/build.gradle', `versionName "${packageJson.version}"`],
    ['opens switchyard links', MAIN_MANIFEST, '<data android:scheme="switchyard"/>'],
    ['allows every orientation', MAIN_MANIFEST, 'android:screenOrientation="unspecified"'],
    ['includes saved records in backups', MAIN_MANIFEST, 'android:allowBackup="true"'],
    ['has a monochrome icon', 'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml', '<monochrome'],
    ['has a dark status bar', 'android/app/src/main/res/values/styles.xml', 'windowLightStatusBar">false<'],
    [
      'starts on the theme background',
      'android/app/src/main/res/values/colors.xml',
      `splashscreen_background">${colors.background}<`,
    ],
  ])('the app %s', (_, relativePath, expectedText) => {
    expect(readGeneratedFile(relativePath)).toContain(expectedText);
  });
});

describe('iOS', () => {
  test('the privacy manifest declares no tracking and no collected data', () => {
    const privacyManifest = readGeneratedFile('ios/Switchyard/PrivacyInfo.xcprivacy');

    expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(privacyManifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  });

  test('the app requests no permission', () => {
    expect(readGeneratedFile(INFO_PLIST)).not.toContain('UsageDescription');
  });

  test.each(['Portrait', 'PortraitUpsideDown', 'LandscapeLeft', 'LandscapeRight'])(
    'an iPhone rotates to %s',
    (name) => {
      const [orientations] = readGeneratedFile(INFO_PLIST).match(/UISupportedInterfaceOrientations<.*?<\/array>/)!;

      expect(orientations).toContain(`>UIInterfaceOrientation${name}<`);
    },
  );

  test.each([
    ['has the package version', INFO_PLIST, `<key>CFBundleShortVersionString</key><string>${packageJson.version}<`],
    ['opens switchyard links', INFO_PLIST, '<key>CFBundleURLSchemes</key><array><string>switchyard<'],
    ['includes saved records in backups', INFO_PLIST, '<key>RCTAsyncStorageExcludeFromBackup</key><false/>'],
    ['uses the dark appearance', INFO_PLIST, '<key>UIUserInterfaceStyle</key><string>Dark<'],
    ['runs on iPad', 'ios/Switchyard.xcodeproj/project.pbxproj', 'TARGETED_DEVICE_FAMILY = "1,2"'],
  ])('the app %s', (_, relativePath, expectedText) => {
    expect(readGeneratedFile(relativePath)).toContain(expectedText);
  });
});
