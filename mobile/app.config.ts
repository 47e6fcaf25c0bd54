import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import catalogue from './widgets/catalogue.json';

// Apple lets one team register an identifier, so anyone else who signs the app needs their own.
const APP_ID = process.env.CASHFLOW_APP_ID ?? 'app.cashflow.mobile';
const APP_GROUP = `group.${APP_ID}`;
const ACCENT = '#2D3748';
const MARK = './assets/images/mark.png';
const FONTS = ['Regular', 'Medium', 'SemiBold', 'Bold'].map((weight) => `./assets/fonts/Inter-${weight}.ttf`);
// Gradle does not find the library that notifee ships in its own package. The path is from android/app.
const NOTIFEE_MAVEN = '../../../node_modules/@notifee/react-native/android/libs';
const HALF_HOUR_MS = 30 * 60_000;

/** What the template and the libraries ask for, and the app never uses. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

const iosWidgets = Object.entries(catalogue).map(([name, { label, description, wide }]) => ({
  name,
  displayName: label,
  description,
  ios: { supportedFamilies: [wide ? 'systemMedium' : 'systemSmall'], contentMarginsDisabled: true },
}));

const androidWidgets = Object.entries(catalogue).map(([name, { label, description, wide }]) => ({
  name,
  label,
  description,
  previewImage: `./assets/images/widgets/${name}.png`,
  minWidth: wide ? '250dp' : '110dp',
  minHeight: '110dp',
  targetCellWidth: wide ? 4 : 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  // The shortest period that Android allows. It is what moves a widget on to the next day.
  updatePeriodMillis: HALF_HOUR_MS,
}));

const config: ExpoConfig = {
  name: 'Cashflow',
  slug: 'cashflow',
  scheme: 'cashflow',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Cashflow syncs with your own server on this network.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: ACCENT },
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  // The web build sets this to /app. A phone build must not have it: it would prefix its links and assets.
  experiments: { baseUrl: process.env.EXPO_BASE_URL, reactCompiler: true },
  plugins: [
    // Plugins edit a file last to first, and this one undoes part of what expo-widgets does.
    './plugins/withoutRemotePush',
    ['./plugins/withoutCloudBackup', { appGroup: APP_GROUP }],
    './plugins/withPrivateWidgetImages',
    './plugins/withNotificationIcon',
    './plugins/withRoomForQueue',
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    [
      'expo-build-properties',
      {
        // Android cannot allow http:// for a range of addresses, and a home server's address is not known here.
        android: { extraMavenRepos: [NOTIFEE_MAVEN], usesCleartextTraffic: true },
        // Without scenes, iOS 27 stops an app built with Xcode 27 as it launches.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-font', { fonts: FONTS }],
    // The app is in English, and its swipes and charts run left to right whatever the phone's language.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 96,
        backgroundColor: '#F4F6F8',
        dark: { backgroundColor: '#121418' },
      },
    ],
    [
      'expo-widgets',
      { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: APP_GROUP, widgets: iosWidgets },
    ],
    ['react-native-android-widget', { widgets: androidWidgets }],
  ],
};

export default config;
