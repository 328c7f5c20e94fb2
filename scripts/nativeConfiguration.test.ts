import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../content/paths';

const PREBUILD_TIMEOUT_MS = 180_000;

const projectCopy = mkdtempSync(path.join(tmpdir(), 'rehal-prebuild-'));

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(projectCopy, relativePath), 'utf8');
}

function readManifest() {
  return readGeneratedFile('android/app/src/main/AndroidManifest.xml');
}

function readInfoPlist() {
  return readGeneratedFile('ios/Rehal/Info.plist');
}

function readPermissions({ isRemoved }: { isRemoved: boolean }) {
  return [...readManifest().matchAll(/<uses-permission [^>]*"android\.permission\.(\w+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name)
    .sort();
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(projectCopy, name));
  }
  for (const name of ['assets', 'node_modules']) {
    symlinkSync(path.join(PROJECT_DIRECTORY, name), path.join(projectCopy, name));
  }
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: projectCopy,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: 'true' },
    stdio: 'pipe',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectCopy, { recursive: true }));

describe('Android manifest', () => {
  test('requests only what the network, haptics and playback need', () => {
    expect(readPermissions({ isRemoved: false })).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  test('removes the microphone, overlay and storage permissions that libraries add', () => {
    expect(readPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('supports right-to-left views, which the pager needs', () => {
    expect(readManifest()).toContain('android:supportsRtl="true"');
  });

  test('declares the media playback service', () => {
    expect(readManifest()).toContain('android:foregroundServiceType="mediaPlayback"');
  });

  test('opens rehal:// links', () => {
    expect(readManifest()).toContain('android:scheme="rehal"');
  });
});

test('the Android theme follows the system color scheme', () => {
  expect(readGeneratedFile('android/app/src/main/res/values/styles.xml')).toContain(
    'name="AppTheme" parent="Theme.AppCompat.DayNight',
  );
});

describe('iOS Info.plist', () => {
  test('has audio as its only background mode', () => {
    expect(readInfoPlist()).toMatch(
      /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/,
    );
  });

  test('asks for no microphone access', () => {
    expect(readInfoPlist()).not.toContain('NSMicrophoneUsageDescription');
  });

  test('opens rehal:// links', () => {
    expect(readInfoPlist()).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>rehal</);
  });
});
