import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expo as phone } from '../../app.json';
import { dependencies as phoneDependencies } from '../../package.json';
import { dependencies } from '../../watch/package.json';
import { DEVELOPMENT_ONLY, exported, permissionsIn, readText, ROOT, runExpo } from './support';

const WATCH = join(ROOT, 'watch');

function linkedModules(project) {
  const cli = join(ROOT, 'node_modules/.bin/expo-modules-autolinking');
  const found = execFileSync(cli, ['resolve', '--platform', 'android', '--json'], { cwd: project });
  return JSON.parse(String(found)).modules.map(({ packageName }) => packageName);
}

describe('the watch bundle', () => {
  let bundle;
  beforeAll(() => {
    runExpo(['export', '--platform', 'android', '--source-maps', '--output-dir', 'dist', 'watch']);
    bundle = exported(join(WATCH, 'dist'), 'android');
  });

  test('is Hermes bytecode of the phone’s recorder, with nothing for development and no phone screen', () => {
    expect(bundle.files.some((file) => file.endsWith('.hbc'))).toBe(true);
    for (const shared of ['src/domain/recorder/recorder.ts', 'src/db/database.ts', 'wear-bridge/index.ts']) {
      expect(bundle.ownSources).toContainEqual(expect.stringContaining(shared));
    }
    const unwanted = (source) => DEVELOPMENT_ONLY.test(source) || /(^|\/)app\/|\.web\./.test(source);
    expect(bundle.ownSources.filter(unwanted)).toEqual([]);
  });

  test('imports no native package that the watch does not link, and links the phone’s releases', () => {
    const packages = bundle.sources.map((source) => source.match(/node_modules\/((@[^/]+\/)?[^/]+)/)?.[1]);
    const linked = [...linkedModules(WATCH), ...Object.keys(dependencies)];
    const isNative = (name) => name && existsSync(join(ROOT, 'node_modules', name, 'android'));
    expect([...new Set(packages)].filter((name) => isNative(name) && !linked.includes(name))).toEqual([]);
    expect(phoneDependencies).toMatchObject(dependencies);
  });
});

test('both apps link the Kotlin module', () => {
  expect(linkedModules(WATCH)).toContain('wear-bridge');
  expect(linkedModules(ROOT)).toContain('wear-bridge');
});

describe('the watch’s Android project', () => {
  const read = (path) => readText(WATCH, 'android', path);
  const manifest = () => read('app/src/main/AndroidManifest.xml');
  beforeAll(() => {
    runExpo(['prebuild', '--no-install', '--clean', '--platform', 'android', 'watch']);
  });

  test('is a standalone Wear OS app under the phone app’s package name', () => {
    expect(manifest()).toContain('<uses-feature android:name="android.hardware.type.watch"/>');
    expect(manifest()).toContain('"com.google.android.wearable.standalone" android:value="true"');
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(read('app/build.gradle')).toContain(`applicationId '${phone.android.package}'`);
    expect(read('gradle.properties')).toContain('android.minSdkVersion=30');
  });

  test('may record position, heart rate and Bluetooth with the screen off, and nothing more', () => {
    const permissions = permissionsIn(manifest());
    expect(Object.keys(permissions)).toEqual(
      expect.arrayContaining([
        'ACCESS_FINE_LOCATION',
        'FOREGROUND_SERVICE_LOCATION',
        'FOREGROUND_SERVICE_HEALTH',
        'RECEIVE_BOOT_COMPLETED',
        'WAKE_LOCK',
        'POST_NOTIFICATIONS',
        'BLUETOOTH_CONNECT',
        'health.READ_HEART_RATE',
      ]),
    );
    expect(permissions.BODY_SENSORS).toContain('maxSdkVersion="35"');
    expect(Object.keys(permissions).join()).not.toMatch(/BACKGROUND|RECORD_AUDIO|STORAGE|health\.WRITE/);
    expect(manifest()).toMatch(/LocationTaskService"[^>]*foregroundServiceType="location\|health"/);
    expect(read('app/build.gradle')).toContain('health-services-client');
  });

  test('forwards the crown, and cannot be swiped away', () => {
    expect(read('app/src/main/java/app/cobblewatt/MainActivity.kt')).toContain('WristInput.forwardTurn');
    const styles = read('app/src/main/res/values/styles.xml');
    expect(styles.match(/windowSwipeToDismiss">false/g)).toHaveLength(styles.match(/<style /g).length);
  });
});
