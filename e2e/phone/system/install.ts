// Stands in for native code where jest-expo has nothing that works. Each library's JavaScript runs for real.
import { DeviceEventEmitter, AppState, Dimensions, Linking, NativeModules, View } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import './hermes';
import * as network from './network';
import { expoModules, reactNativeModules } from './services';
import * as sqlite from './sqlite';

const mockWindow = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 };

Object.assign(globalThis.expo.modules, { ...expoModules, ExpoSQLite: sqlite, ExpoFetchModule: network });
Object.assign(NativeModules, reactNativeModules);
const addEventListener = DeviceEventEmitter.addListener.bind(DeviceEventEmitter);
Object.assign(AppState, { currentState: 'active', addEventListener });
Object.assign(Linking, { addEventListener });

// Nothing is laid out here, so views measure as large as the window and rows as tall as a usual one.
Dimensions.set({ window: mockWindow, screen: mockWindow });
Object.assign(View.prototype, { getBoundingClientRect: () => mockWindow });
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => mockWindow,
  measureFirstChildLayout: () => mockWindow,
  measureItemLayout: () => ({ ...mockWindow, height: 64 }),
}));

jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
