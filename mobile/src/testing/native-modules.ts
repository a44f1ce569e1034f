import 'react-native-gesture-handler/jestSetup';

// Stand-ins for what needs a phone, shaped after each library's own types.

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView' }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `allone://${path}`,
  addEventListener: () => ({ remove() {} }),
  openSettings: jest.fn(),
}));

jest.mock('expo-device', () => ({
  get isDevice() {
    return require('./phone').phone.isDevice;
  },
  modelName: 'Test phone',
}));

jest.mock('expo-secure-store', () => {
  const { keychain } = require('./phone').phone;
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-location', () => {
  const { phone } = require('./phone');
  return {
    Accuracy: { High: 4 },
    PermissionStatus: { UNDETERMINED: 'undetermined' },
    hasServicesEnabledAsync: async () => phone.locationOn,
    getForegroundPermissionsAsync: async () => phone.permission,
    async requestForegroundPermissionsAsync() {
      phone.timesAsked += 1;
      return (phone.permission = phone.answer ?? phone.permission);
    },
    async watchPositionAsync({ mayShowUserSettingsDialog = true }, listener) {
      if (mayShowUserSettingsDialog && !phone.networkLocation) throw new Error('Declined');
      if (phone.fix) {
        const { lat: latitude, lng: longitude, accuracyM: accuracy, mocked } = phone.fix;
        const { timestamp = Date.now() } = phone.fix;
        listener({ coords: { latitude, longitude, accuracy }, mocked, timestamp });
      }
      return { remove() {} };
    },
  };
});

jest.mock('expo-network', () => ({
  NetworkStateType: { WIFI: 'WIFI' },
  getNetworkStateAsync: async () => ({ type: require('./phone').phone.wifi ? 'WIFI' : 'CELLULAR' }),
}));

jest.mock('@react-native-community/netinfo', () => {
  const { phone } = require('./phone');
  const state = () => ({
    type: phone.wifi ? 'wifi' : 'cellular',
    isConnected: true,
    details: { bssid: null, ...phone.wifi },
  });
  return {
    __esModule: true,
    NetInfoStateType: { wifi: 'wifi' },
    default: {
      configure() {},
      refresh: async () => state(),
      addEventListener(listener) {
        listener(state());
        return () => {};
      },
    },
  };
});

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-signature-canvas', () => ({ __esModule: true, default: 'SignaturePad' }));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  requestPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  getAllScheduledNotificationsAsync: async () => [],
  cancelScheduledNotificationAsync: async () => {},
  cancelAllScheduledNotificationsAsync: async () => {},
  dismissNotificationAsync: async () => {},
  dismissAllNotificationsAsync: async () => {},
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
