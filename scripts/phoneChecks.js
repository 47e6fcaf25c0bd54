// What testPhone.js expects of the build that it made in PHONE_BUILD.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import JSZip from 'jszip';
import { HAS_HERMES_COMPILER } from './hermes.js';
import { fromRoot } from './steps.js';

const { AndroidConfig } = configPlugins;
const WIDGETS = [
  'BudgetProgress',
  'CalendarHeatmap',
  'MonthChart',
  'MonthSummary',
  'TodaySpend',
  'WeekPattern',
];

const built = (path) => join(process.env.PHONE_BUILD, path);
const read = (path) => readFileSync(built(path), 'utf8');
const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, first]) => first);
const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(ending))
    .map((name) => join(folder, name));

const ANDROID = 'mobile/android/app/src/main';
const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
  built(`${ANDROID}/AndroidManifest.xml`),
);
const [application] = manifest.application;
const nameOf = ({ $ }) => $['android:name'];
const isRemoved = ({ $ }) => $['tools:node'] === 'remove';
const infoPlist = read('mobile/ios/Cashflow/Info.plist');
const appDelegate = read('mobile/ios/Cashflow/AppDelegate.swift');

/** The manifests that Gradle merges into the app's, as far as npm packages hold them. */
async function libraryManifests() {
  const { packages } = JSON.parse(readFileSync(fromRoot('package-lock.json'), 'utf8'));
  const sources = Object.keys(packages)
    .map((path) => fromRoot(join(path, 'android/src/main/AndroidManifest.xml')))
    .filter(existsSync);
  const [notifee] = filesIn(fromRoot('node_modules/@notifee/react-native/android/libs'), '.aar');
  const packed = await JSZip.loadAsync(readFileSync(notifee));
  return [
    ...sources.map((file) => readFileSync(file, 'utf8')),
    await packed.file('AndroidManifest.xml').async('string'),
  ];
}

test('both bundles are Hermes bytecode', { skip: !HAS_HERMES_COMPILER }, () => {
  for (const platform of ['ios', 'android']) {
    const [bundle] = filesIn(built(`bundles/_expo/static/js/${platform}`), '.hbc');
    assert.equal(readFileSync(bundle).toString('hex', 0, 8), 'c61fbc03c103191f');
  }
});

test('each bundle holds its own platform’s widget code, and not the other’s', () => {
  const marks = { ios: 'updateTimeline', android: 'RNWidgetBackgroundTask' };
  for (const platform of Object.keys(marks)) {
    const bundle = readFileSync(filesIn(built(`bundles/_expo/static/js/${platform}`), '')[0], 'latin1');
    for (const [owner, mark] of Object.entries(marks)) {
      assert.equal(bundle.includes(mark), owner === platform, `${mark} in the ${platform} bundle`);
    }
  }
});

test('iOS starts the app from a scene, as iOS 27 demands', () => {
  assert.match(infoPlist, /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/);
});

test('iOS registers the six widgets, and compiles each', () => {
  const registered = captures(read('mobile/ios/ExpoWidgetsTarget/index.swift'), /^ +(\w+)\(\)$/gm);
  assert.deepEqual(registered.filter((name) => name !== 'WidgetLiveActivity').sort(), WIDGETS);
  const project = read('mobile/ios/Cashflow.xcodeproj/project.pbxproj');
  for (const name of WIDGETS) assert.ok(project.includes(`${name}.swift in `), name);
});

test('Android registers the six widgets, and updates each', () => {
  assert.deepEqual(
    application.receiver.map(nameOf).sort(),
    WIDGETS.map((name) => `.widget.${name}`),
  );
  for (const name of WIDGETS) {
    const provider = read(`${ANDROID}/res/xml/widgetprovider_${name.toLowerCase()}.xml`);
    assert.match(provider, /updatePeriodMillis="1800000"/);
  }
});

test('Android asks for the expected permissions and no others', async () => {
  const own = manifest['uses-permission'];
  const blocked = own.filter(isRemoved).map(nameOf);
  const libraries = captures((await libraryManifests()).join(), /<uses-permission\s+android:name="([^"]+)"/g);
  const asked = new Set([...own.map(nameOf), ...libraries].filter((name) => !blocked.includes(name)));
  assert.deepEqual([...asked].map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('iOS asks for the local network, an app group and background work, and nothing else', () => {
  const keysOf = (plist) => captures(plist, /<key>(.+)<\/key>/g);
  assert.deepEqual(
    keysOf(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ['NSLocalNetworkUsageDescription'],
  );
  assert.deepEqual(keysOf(read('mobile/ios/Cashflow/Cashflow.entitlements')), [
    'com.apple.security.application-groups',
  ]);
  assert.match(infoPlist, /<key>UIBackgroundModes<\/key>\s*<array>[^]*?<string>processing</);
  assert.match(infoPlist, /<key>BGTaskSchedulerPermittedIdentifiers</);
});

test('both platforms open cashflow:// links and reach an http:// server at home', () => {
  assert.match(infoPlist, /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>cashflow</);
  assert.match(infoPlist, /<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/);
  assert.ok(AndroidConfig.Scheme.hasScheme('cashflow', { manifest }));
  assert.equal(application.$['android:usesCleartextTraffic'], 'true');
});

test('figures stay out of cloud backups and away from other apps', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.match(appDelegate, /isExcludedFromBackup = true/);
  assert.deepEqual(application.provider.filter(isRemoved).map(nameOf), [
    'com.reactnativeandroidwidget.RNWidgetImageProvider',
  ]);
  const [own] = application.provider.filter((provider) => !isRemoved(provider)).map(nameOf);
  assert.ok(existsSync(built(`${ANDROID}/java/${own.replaceAll('.', '/')}.java`)));
});

test('Android has room for a long queue of unsynced writes', () => {
  assert.match(read('mobile/android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
});

test('Gradle is told where notifee keeps its library', () => {
  const [repositories] = captures(
    read('mobile/android/gradle.properties'),
    /^android\.extraMavenRepos=(.+)$/gm,
  );
  const [{ url }] = JSON.parse(repositories);
  assert.ok(existsSync(join(fromRoot('mobile/android/app'), url, 'app/notifee/core')));
});
