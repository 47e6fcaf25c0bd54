const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile');

const LIBRARY_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
const PACKAGE = 'app.cashflow.widgets';
const OWN_PROVIDER = `${PACKAGE}.LauncherImageProvider`;

const SOURCE = `package ${PACKAGE};

import android.content.Intent;
import android.content.pm.ApplicationInfo;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;
import java.io.FileNotFoundException;

public class LauncherImageProvider extends ${LIBRARY_PROVIDER} {
  @Override
  public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
    if (!mayRead(getCallingPackage())) throw new FileNotFoundException("Only the launcher may read widgets.");
    return super.openFile(uri, mode);
  }

  private boolean mayRead(String caller) {
    if (caller == null) return false;
    PackageManager packages = getContext().getPackageManager();
    Intent home = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
    ResolveInfo launcher = packages.resolveActivity(home, PackageManager.MATCH_DEFAULT_ONLY);
    if (launcher != null && caller.equals(launcher.activityInfo.packageName)) return true;
    try {
      return (packages.getApplicationInfo(caller, 0).flags & ApplicationInfo.FLAG_SYSTEM) != 0;
    } catch (PackageManager.NameNotFoundException unknownCaller) {
      return false;
    }
  }
}
`;

const named = (name, attributes) => ({ $: { 'android:name': name, ...attributes } });
const HOME_INTENT = {
  action: [named('android.intent.action.MAIN')],
  category: [named('android.intent.category.HOME')],
};

/**
 * react-native-android-widget serves each widget's picture to any app on the phone, at an address that can be
 * guessed. These pictures hold amounts, so our provider replaces it and answers only the launcher and the system.
 */
module.exports = function withPrivateWidgetImages(config) {
  withAndroidFile(config, { path: `java/${OWN_PROVIDER.replaceAll('.', '/')}.java`, contents: SOURCE });
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.provider ??= [];
    if (application.provider.some(({ $ }) => $['android:name'] === OWN_PROVIDER)) return mod;
    application.provider.push(
      named(LIBRARY_PROVIDER, { 'tools:node': 'remove' }),
      named(OWN_PROVIDER, {
        'android:authorities': '${applicationId}.rnwidget.imageprovider',
        'android:exported': 'true',
      }),
    );
    mod.modResults.manifest.queries[0].intent.push(HOME_INTENT);
    return mod;
  });
};
