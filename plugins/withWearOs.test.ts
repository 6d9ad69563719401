import { XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { addHealthServices, declareWatchApp, disableSwipeToDismiss, forwardWristInput } from './withWearOs';

const archive = join(dirname(require.resolve('expo/package.json')), 'template.tgz');
const template = (path) =>
  execFileSync('tar', ['-xzOf', archive, `package/android/app/${path}`], { encoding: 'utf8' });

test('the manifest declares a standalone watch app, once however often the plugin runs', async () => {
  const document = await XML.parseXMLAsync(template('src/main/AndroidManifest.xml'));
  const once = XML.format(declareWatchApp(document));
  expect(once).toContain('<uses-feature android:name="android.hardware.type.watch"/>');
  expect(once).toContain('"com.google.android.wearable.standalone" android:value="true"');
  expect(XML.format(declareWatchApp(document))).toBe(once);
});

test('no theme lets a swipe close the app', async () => {
  const styles = await XML.parseXMLAsync(template('src/main/res/values/styles.xml'));
  const written = XML.format(disableSwipeToDismiss(disableSwipeToDismiss(styles)));
  expect(written.match(/windowSwipeToDismiss">false/g)).toHaveLength(styles.resources.style.length);
});

test('the activity forwards the crown and the buttons', () => {
  const activity = forwardWristInput(template('src/main/java/com/helloworld/MainActivity.kt'));
  expect(activity).toMatch(/dispatchGenericMotionEvent[^]*forwardTurn[^]*dispatchKeyEvent[^]*forwardKey/);
  expect(activity.split('{').length).toBe(activity.split('}').length);
  expect(forwardWristInput(activity)).toBe(activity);
});

test('the watch ships the Health Services release that the module compiles against', () => {
  const module = readFileSync(join(__dirname, '../modules/wear-bridge/android/build.gradle'), 'utf8');
  const gradle = addHealthServices(template('build.gradle'));
  expect(gradle).toContain(`implementation("${module.match(/compileOnly '(.*)'/)[1]}")`);
  expect(addHealthServices(gradle)).toBe(gradle);
});

test('a project of another shape stops the build', () => {
  expect(() => forwardWristInput('class A { fun dispatchKeyEvent() }')).toThrow(/needs a MainActivity/);
  expect(() => addHealthServices('android {}')).toThrow(/needs a dependencies block/);
});
