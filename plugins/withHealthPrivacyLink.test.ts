import { execFileSync } from 'node:child_process';
import { dirname, join } from 'node:path';
import { addPrivacyLink } from './withHealthPrivacyLink';

const template = execFileSync(
  'tar',
  [
    '-xzOf',
    join(dirname(require.resolve('expo/package.json')), 'template.tgz'),
    'package/android/app/src/main/java/com/helloworld/MainActivity.kt',
  ],
  { encoding: 'utf8' },
);

test('Health Connect’s privacy intents become a link before React Native sees them, on a cold or warm start', () => {
  const activity = addPrivacyLink(template);
  expect(activity).toMatch(/linkToPrivacyPage\(intent\)\s+super\.onCreate\(/);
  expect(activity).toMatch(/linkToPrivacyPage\(intent\)\s+super\.onNewIntent\(/);
  expect(activity).toContain('"cobblewatt://privacy"');
  expect(activity.split('{').length).toBe(activity.split('}').length);
  expect(addPrivacyLink(activity)).toBe(activity);
});

test('an activity of another shape stops the build', () => {
  expect(() => addPrivacyLink('class MainActivity {}')).toThrow(/needs a MainActivity/);
});
