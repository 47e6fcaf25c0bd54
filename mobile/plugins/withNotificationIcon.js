const withAndroidFile = require('./withAndroidFile');

const MARK = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:pathData="M4.5,19.5V15.5M12,19.5V10M19.5,19.5V4.5"
    android:strokeColor="#FFFFFF" android:strokeWidth="5" android:strokeLineCap="round" />
</vector>
`;

/** The status bar draws only an icon's outline, which for the launcher icon is a plain blob. */
module.exports = function withNotificationIcon(config) {
  return withAndroidFile(config, { path: 'res/drawable/notification_icon.xml', contents: MARK });
};
