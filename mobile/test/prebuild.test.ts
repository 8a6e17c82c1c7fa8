/** Generates the native projects in a temporary copy, from the template inside the expo package. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const expo = dirname(require.resolve('expo/package.json'));
const copy = mkdtempSync(join(tmpdir(), 'swim-prebuild-'));
const read = (path: string) => readFileSync(join(copy, path), 'utf8');

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(__dirname, '..', name), join(copy, name), { recursive: true });
  }
  symlinkSync(dirname(expo), join(copy, 'node_modules'), 'junction');
  const options = ['--no-install', '--template', join(expo, 'template.tgz')];
  execFileSync(process.execPath, [join(expo, 'bin/cli'), 'prebuild', ...options], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(copy, { recursive: true }));

const androidPermission = (name: string) =>
  new RegExp(`<uses-permission [^>]*"android.permission.${name}"[^>]*>`).exec(
    read('android/app/src/main/AndroidManifest.xml'),
  )?.[0];

test.each(['USE_EXACT_ALARM', 'SCHEDULE_EXACT_ALARM'])('Android asks for %s', (name) => {
  expect(androidPermission(name)).toBe(
    `<uses-permission android:name="android.permission.${name}"/>`,
  );
});

test('iOS may deliver time-sensitive notifications', () => {
  expect(read('ios/SwimMeetTiming/SwimMeetTiming.entitlements')).toMatch(
    /com\.apple\.developer\.usernotifications\.time-sensitive<\/key>\s*<true\/>/,
  );
});

test('Android’s storage cap is raised', () => {
  expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
});

test('neither system is asked for the microphone', () => {
  // A library's own manifest asks for it, so the app's must strike it out of the merge.
  expect(androidPermission('RECORD_AUDIO')).toContain('tools:node="remove"');
  const info = read('ios/SwimMeetTiming/Info.plist');
  expect(info).toContain('NSCameraUsageDescription');
  expect(info).not.toContain('NSMicrophoneUsageDescription');
});
