/** What the phone's own services hold and were asked, for tests to read and to answer. */
export const system = {
  keychain: new Map<string, string>(),
  tasks: new Set<string>(),
  finishTask: jest.fn(),
  notify: jest.fn().mockResolvedValue(undefined),
  clearNotifications: jest.fn(),
  share: jest.fn(),
  pickDocument: jest.fn(),
  pickDate: jest.fn(),
};

export const expoModules = {
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => system.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => system.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => system.keychain.delete(key),
  },
  ExpoTaskManager: {
    removeListeners() {},
    EVENT_NAME: 'TaskManager.executeTask',
    isTaskRegisteredAsync: async (name: string) => system.tasks.has(name),
    notifyTaskFinishedAsync: system.finishTask,
  },
  ExpoBackgroundTask: {
    getStatusAsync: async () => 'available',
    registerTaskAsync: async (name: string) => system.tasks.add(name),
    unregisterTaskAsync: async (name: string) => system.tasks.delete(name),
  },
  ExpoClipboard: { setStringAsync: async () => true },
  ExpoSharing: { shareAsync: system.share },
  ExpoDocumentPicker: { getDocumentAsync: system.pickDocument },
};

export const reactNativeModules = {
  RNCDatePicker: { open: system.pickDate },
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  NotifeeApiModule: {
    addListener() {},
    removeListeners() {},
    getNotificationSettings: async () => ({ authorizationStatus: 1 }),
    getInitialNotification: async () => null,
    createChannel: async () => undefined,
    displayNotification: system.notify,
    cancelDisplayedNotifications: system.clearNotifications,
  },
};
