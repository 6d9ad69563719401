const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = /^( *)super\.onCreate\(.*\)$/m;
const CLASS_END = /\}\s*$/;

const METHODS = `
  override fun onNewIntent(intent: android.content.Intent) {
    linkToPrivacyPage(intent)
    super.onNewIntent(intent)
  }

  // Health Connect asks for the privacy policy with these actions, and React Native hears only of links.
  private fun linkToPrivacyPage(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("cobblewatt://privacy")
    }
  }
}
`;

function addPrivacyLink(source) {
  if (source.includes('linkToPrivacyPage')) return source;
  if (!ON_CREATE.test(source) || source.includes('onNewIntent')) {
    throw new Error('withHealthPrivacyLink needs a MainActivity that has onCreate and no onNewIntent.');
  }
  return source.replace(ON_CREATE, '$1linkToPrivacyPage(intent)\n$&').replace(CLASS_END, METHODS);
}

/** Makes the privacy link in Health Connect's permission dialog open the app's Privacy screen. */
const withHealthPrivacyLink = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = addPrivacyLink(mod.modResults.contents);
    return mod;
  });

module.exports = Object.assign(withHealthPrivacyLink, { addPrivacyLink });
