import { markHardwareOptional } from './withTelevision';

const feature = (name, required) => ({ $: { 'android:name': name, 'android:required': required } });

test('hardware that a TV lacks becomes optional once, and other features stay as they are', () => {
  const leanback = feature('android.software.leanback', 'true');
  const manifest = markHardwareOptional({
    'uses-feature': [feature('android.hardware.location.gps', 'true'), leanback],
  });
  const features = manifest['uses-feature'];
  expect(features).toContainEqual(feature('android.hardware.location.gps', 'false'));
  expect(features.filter(({ $ }) => $['android:required'] === 'true')).toEqual([leanback]);
  expect(markHardwareOptional(manifest)).toEqual(manifest);
});
