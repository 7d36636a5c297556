const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// Before Android 10 the bar also has a fixed background, which its buttons must keep matching.
const OVERRIDE_SOURCE = `  override fun onConfigurationChanged(newConfig: android.content.res.Configuration) {
    super.onConfigurationChanged(newConfig)
    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.Q) {
      val nightMode = newConfig.uiMode and android.content.res.Configuration.UI_MODE_NIGHT_MASK
      androidx.core.view.WindowCompat.getInsetsController(window, window.decorView).isAppearanceLightNavigationBars =
        nightMode != android.content.res.Configuration.UI_MODE_NIGHT_YES
    }
  }`;

/** React Native styles Android's navigation bar once, at launch. This restyles it whenever the app's theme changes. */
module.exports = function withThemedNavigationBar(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'themed-navigation-bar',
      src: modConfig.modResults.contents,
      newSrc: OVERRIDE_SOURCE,
      anchor: /class MainActivity/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
