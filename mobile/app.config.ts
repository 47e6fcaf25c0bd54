import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const ACCENT = '#2D3748';
const NOTIFEE_MAVEN = '../../../node_modules/@notifee/react-native/android/libs';

const config: ExpoConfig = {
  name: 'Cashflow',
  slug: 'cashflow',
  scheme: 'cashflow',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: 'app.cashflow.mobile' },
  android: {
    package: 'app.cashflow.mobile',
    adaptiveIcon: { foregroundImage: './assets/images/mark.png', backgroundColor: ACCENT },
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  // The web build sets this to /app. A phone build must not have it: it would prefix its links and assets.
  experiments: { baseUrl: process.env.EXPO_BASE_URL },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    // Gradle does not find the library that notifee ships in its own package. The path is from android/app.
    ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_MAVEN] } }],
    'expo-font',
    'expo-localization',
    'expo-secure-store',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/images/favicon.png',
        imageWidth: 96,
        backgroundColor: '#F4F6F8',
        dark: { backgroundColor: '#121418' },
      },
    ],
  ],
};

export default config;
