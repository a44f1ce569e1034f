import type { ExpoConfig } from 'expo/config';

const serverUrl = process.env.ALLONE_SERVER_URL || undefined;
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_KEY || undefined;

const config: ExpoConfig = {
  name: 'AllOne',
  slug: 'allone',
  scheme: 'allone',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'com.allone.app',
    supportsTablet: true,
    // Without this entitlement iOS withholds the Wi-Fi name.
    entitlements: { 'com.apple.developer.networking.wifi-info': true },
    infoPlist: {
      // The share sheet's Save Image needs it.
      NSPhotoLibraryAddUsageDescription:
        'AllOne saves a picture to your photos when you ask it to.',
    },
  },
  android: {
    package: 'com.allone.app',
    // Cached chats and staff lists must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#058844',
    },
    // Without it Android 12 and later may hold a shift reminder back for up to an hour.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.RECORD_AUDIO',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'AllOne uses your position and Wi-Fi name to confirm that you are at work when you check in or out.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The library links Core Motion, and the App Store refuses a build that does not say why.
        motionUsagePermission: 'AllOne never reads your motion or fitness activity.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'AllOne opens your photos when you choose one to send.',
        cameraPermission: 'AllOne uses the camera when you take a photo to send.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 96,
        backgroundColor: '#EDEDED',
        dark: { backgroundColor: '#111111' },
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: androidMapsKey, iosGoogleMapsApiKey: iosMapsKey },
    ],
    // Android draws only an icon's outline, so the app's own would be a blank disc.
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#058844' }],
    '@react-native-community/datetimepicker',
    './plugins/keep-out-of-icloud',
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
  extra: {
    serverUrl,
    // Android crashes when a map is mounted without a key, so the app asks first.
    hasMapsKey: { android: Boolean(androidMapsKey), ios: Boolean(iosMapsKey) },
    webMapsKey: process.env.GOOGLE_MAPS_WEB_KEY || undefined,
  },
};

export default config;
