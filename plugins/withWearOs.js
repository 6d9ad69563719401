const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withAppBuildGradle,
  withMainActivity,
} = require('expo/config-plugins');

const HEALTH_SERVICES = 'androidx.health:health-services-client:1.0.0';
const DEPENDENCIES = /^dependencies \{$/m;
const CLASS_END = /\}\s*$/;

const INPUT_METHODS = `
  override fun dispatchGenericMotionEvent(event: android.view.MotionEvent): Boolean =
    app.cobblewatt.wear.WristInput.forwardTurn(this, event) || super.dispatchGenericMotionEvent(event)

  override fun dispatchKeyEvent(event: android.view.KeyEvent): Boolean =
    super.dispatchKeyEvent(event).also { app.cobblewatt.wear.WristInput.forwardKey(event) }
}
`;

function declare(parent, tag, name, attributes = {}) {
  const others = (parent[tag] ?? []).filter(({ $ }) => $['android:name'] !== name);
  parent[tag] = [...others, { $: { 'android:name': name, ...attributes } }];
}

function declareWatchApp(document) {
  const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(document);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
  const permit = (name, attributes) =>
    declare(manifest, 'uses-permission', `android.permission.${name}`, attributes);

  declare(manifest, 'uses-feature', 'android.hardware.type.watch');
  declare(application, 'meta-data', 'com.google.android.wearable.standalone', { 'android:value': 'true' });
  permit('WAKE_LOCK');
  permit('BODY_SENSORS', { 'android:maxSdkVersion': '35' });
  permit('health.READ_HEART_RATE');

  // Heart rate goes on with the screen off only under a service of the health type.
  declare(application, 'service', 'expo.modules.location.services.LocationTaskService', {
    'android:exported': 'false',
    'android:foregroundServiceType': 'location|health',
    'tools:replace': 'android:foregroundServiceType',
  });
  permit('FOREGROUND_SERVICE_HEALTH');
  // Lets that service start for a rider who has refused heart rate.
  permit('HIGH_SAMPLING_RATE_SENSORS');
  return document;
}

/** A raindrop can swipe. The system reads this from whichever theme the window opens with. */
function disableSwipeToDismiss(styles) {
  for (const { $: parent } of styles.resources.style) {
    const item = { add: true, parent, name: 'android:windowSwipeToDismiss', value: 'false' };
    AndroidConfig.Styles.assignStylesValue(styles, item);
  }
  return styles;
}

function forwardWristInput(activity) {
  if (activity.includes('WristInput')) return activity;
  if (!CLASS_END.test(activity) || /dispatch(GenericMotion|Key)Event/.test(activity)) {
    throw new Error('withWearOs needs a MainActivity that dispatches no motion or key events of its own.');
  }
  return activity.replace(CLASS_END, INPUT_METHODS);
}

function addHealthServices(gradle) {
  if (gradle.includes(HEALTH_SERVICES)) return gradle;
  if (!DEPENDENCIES.test(gradle)) throw new Error('withWearOs needs a dependencies block in build.gradle.');
  return gradle.replace(DEPENDENCIES, `$&\n    implementation("${HEALTH_SERVICES}")`);
}

const onResults = (change) => (mod) => ({ ...mod, modResults: change(mod.modResults) });
const onText = (change) => onResults((file) => ({ ...file, contents: change(file.contents) }));

/** Turns an Android project into a standalone Wear OS app. */
function withWearOs(config) {
  config = withAndroidManifest(config, onResults(declareWatchApp));
  config = withAndroidStyles(config, onResults(disableSwipeToDismiss));
  config = withMainActivity(config, onText(forwardWristInput));
  return withAppBuildGradle(config, onText(addHealthServices));
}

module.exports = Object.assign(withWearOs, {
  addHealthServices,
  declareWatchApp,
  disableSwipeToDismiss,
  forwardWristInput,
});
