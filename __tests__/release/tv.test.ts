import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { permissionsIn, readText, ROOT, runExpo } from './support';

const MAIN = join(ROOT, 'android/app/src/main');

function manifestWith(env) {
  runExpo(['prebuild', '--no-install', '--clean', '--platform', 'android'], env);
  return readText(MAIN, 'AndroidManifest.xml');
}

describe('the TV build', () => {
  let manifest;
  beforeAll(() => {
    manifest = manifestWith({ EXPO_TV: '1' });
  });

  test('appears in a TV’s launcher, with a 16:9 banner', () => {
    expect(manifest).toContain('android.intent.category.LEANBACK_LAUNCHER');
    expect(manifest).toContain('android:banner="@drawable/tv_banner"');
    const png = readFileSync(join(MAIN, 'res/drawable-xhdpi/tv_banner.png'));
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([640, 360]);
  });

  test.each(['touchscreen', 'faketouch', 'location', 'location.gps', 'sensor.barometer', 'wifi'])(
    'installs without %s',
    (name) => {
      expect(manifest).toContain(
        `<uses-feature android:name="android.hardware.${name}" android:required="false"/>`,
      );
    },
  );

  test('needs only to be on a TV, and may reach a trainer', () => {
    expect(manifest.match(/<uses-feature [^>]*"true"/g)).toEqual([
      expect.stringContaining('software.leanback'),
    ]);
    expect(manifest).not.toContain('screenOrientation="portrait"');
    expect(Object.keys(permissionsIn(manifest))).toEqual(
      expect.arrayContaining(['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']),
    );
  });
});

test('the phone build has nothing of the TV’s', () => {
  expect(manifestWith({ EXPO_TV: '0' })).not.toMatch(/leanback|tv_banner/i);
});
